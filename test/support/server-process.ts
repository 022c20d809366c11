import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { vi } from 'vitest';

const STARTUP_TIMEOUT_MS = 60_000;

export async function findFreePort() {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address();
  await once(listener.close(), 'close');
  return port;
}

/** Starts a server in a child process on a free port, and waits until it is healthy. */
export async function startServerProcess(nodeArgs, environment, cwd?) {
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const child = spawn(process.execPath, nodeArgs, {
    cwd,
    env: { ...process.env, ...environment, PORT: String(port) },
  });
  const exitEvent = once(child, 'exit');
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (output += chunk));

  async function sendRequest(method, path, { caller, body, headers }: { caller?; body?; headers? } = {}) {
    const response = await fetch(url + path, {
      method,
      headers: {
        'content-type': 'application/json',
        ...(caller && { authorization: `Bearer ${caller.token}` }),
        ...headers,
      },
      body: JSON.stringify(body),
    });
    return { status: response.status, body: await response.json() };
  }

  /** Sends `signal` and returns the exit code. */
  async function stop(signal = 'SIGKILL') {
    child.kill(signal);
    return (await exitEvent)[0];
  }

  await vi
    .waitFor(() => sendRequest('GET', '/health'), { timeout: STARTUP_TIMEOUT_MS })
    .catch(async () => {
      await stop();
      throw new Error(`The server did not start within ${STARTUP_TIMEOUT_MS} ms. Output:\n${output}`);
    });
  return { url, sendRequest, stop, getOutput: () => output };
}
