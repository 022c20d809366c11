import { createParser } from 'eventsource-parser';

const BASE_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 30_000;

interface EventStreamOptions {
  connect: (signal: AbortSignal) => Promise<ReadableStream<Uint8Array>>;
  /** A connection that delivers no bytes for this long is replaced. */
  idleTimeoutMs: number;
  onData: (data: string) => void;
  onDisconnect: () => void;
}

/** The jitter keeps the clients of a restarted server from reconnecting together. */
function calculateRetryDelayMs(failureCount: number): number {
  return Math.min(MAX_RETRY_DELAY_MS, BASE_RETRY_DELAY_MS * 2 ** failureCount) * (0.5 + Math.random() / 2);
}

/** Reads server-sent events and reconnects with exponential backoff. Returns the function that closes the stream. */
export function openEventStream({
  connect,
  idleTimeoutMs,
  onData,
  onDisconnect,
}: EventStreamOptions): () => void {
  let controller: AbortController;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isClosed = false;

  /** One timer serves as the idle timeout while connected, and as the retry delay otherwise. */
  function restartTimer(callback: () => void, delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  async function readEvents(): Promise<void> {
    controller = new AbortController();
    const restartIdleTimeout = () => restartTimer(() => controller.abort(), idleTimeoutMs);
    const decoder = new TextDecoder();
    const parser = createParser({
      onEvent: ({ data }) => {
        onData(data);
        failureCount = 0;
      },
    });

    restartIdleTimeout();
    const reader = (await connect(controller.signal)).getReader();
    for (let chunk = await reader.read(); !chunk.done && !isClosed; chunk = await reader.read()) {
      restartIdleTimeout();
      parser.feed(decoder.decode(chunk.value, { stream: true }));
    }
  }

  function scheduleReconnect(): void {
    if (isClosed) return;
    controller.abort();
    onDisconnect();
    restartTimer(startReading, calculateRetryDelayMs(failureCount++));
  }

  function startReading(): void {
    readEvents().then(scheduleReconnect, scheduleReconnect);
  }

  startReading();
  return function closeStream() {
    isClosed = true;
    clearTimeout(timer);
    controller.abort();
    onDisconnect();
  };
}
