import { execFile } from 'node:child_process';

/** Runs a TypeScript entry point to completion, and returns its exit code and combined output. */
export function runScript(scriptPath, args, environment): Promise<{ exitCode; output }> {
  return new Promise((resolve) => {
    const options = { env: { ...process.env, ...environment } };
    execFile(process.execPath, ['--import', 'tsx', scriptPath, ...args], options, (error, stdout, stderr) =>
      resolve({ exitCode: error?.code ?? 0, output: stdout + stderr }),
    );
  });
}
