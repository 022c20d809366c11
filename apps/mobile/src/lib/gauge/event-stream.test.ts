import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { openEventStream } from './event-stream';

const IDLE_TIMEOUT_MS = 40_000;

beforeEach(() => {
  vi.useFakeTimers();
  vi.spyOn(Math, 'random').mockReturnValue(1);
});
afterEach(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
});

function openTestStream() {
  let body;
  const connect = vi.fn(
    async (signal) =>
      new ReadableStream({
        start(controller) {
          body = controller;
          signal.addEventListener('abort', () => controller.error(signal.reason));
        },
      }),
  );
  const onData = vi.fn();
  const onDisconnect = vi.fn();
  return {
    connect,
    onData,
    onDisconnect,
    closeStream: openEventStream({ connect, idleTimeoutMs: IDLE_TIMEOUT_MS, onData, onDisconnect }),
    endResponse: () => body.close(),
    sendText: async (text) => {
      body.enqueue(new TextEncoder().encode(text));
      await vi.advanceTimersByTimeAsync(0);
    },
  };
}

async function advanceToNextTimer() {
  await vi.advanceTimersByTimeAsync(0);
  const startMs = Date.now();
  await vi.advanceTimersToNextTimerAsync();
  return Date.now() - startMs;
}

test('an event that is split across chunks arrives whole', async () => {
  const { sendText, onData } = openTestStream();
  await sendText('data: 12');
  await sendText('34\n\n');
  expect(onData.mock.calls).toEqual([['1234']]);
});

test('a silent connection is reported and replaced', async () => {
  const { connect, onDisconnect } = openTestStream();
  await vi.advanceTimersByTimeAsync(IDLE_TIMEOUT_MS + 1000);
  expect(onDisconnect).toHaveBeenCalledOnce();
  expect(connect).toHaveBeenCalledTimes(2);
});

test('a heartbeat keeps the connection open', async () => {
  const { sendText, onDisconnect } = openTestStream();
  await vi.advanceTimersByTimeAsync(IDLE_TIMEOUT_MS - 1);
  await sendText(': heartbeat\n\n');
  await vi.advanceTimersByTimeAsync(IDLE_TIMEOUT_MS - 1);
  expect(onDisconnect).not.toHaveBeenCalled();
});

test('the retry delay doubles up to its maximum', async () => {
  const { connect, endResponse } = openTestStream();
  connect.mockRejectedValue(new Error('Connection refused'));
  endResponse();

  const delays = [];
  for (let index = 0; index < 7; index++) delays.push(await advanceToNextTimer());
  expect(delays).toEqual([1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]);
});

test('an event resets the retry delay', async () => {
  const { sendText, endResponse } = openTestStream();
  endResponse();
  await advanceToNextTimer();
  await sendText('data: 1\n\n');
  endResponse();
  expect(await advanceToNextTimer()).toBe(1000);
});

test('a closed stream does not reconnect', async () => {
  const { connect, closeStream } = openTestStream();
  closeStream();
  await vi.runAllTimersAsync();
  expect(connect).toHaveBeenCalledOnce();
});
