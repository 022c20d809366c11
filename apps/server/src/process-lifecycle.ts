/** Runs an entry point. A failure prints one line and exits with status 1. */
export function runEntryPoint(main: () => Promise<void>): void {
  main().catch((error: unknown) => {
    console.error(error instanceof Error ? error.message : String(error));
    process.exit(1);
  });
}

/** Calls `stop` once, even when both the terminal and a parent process deliver a signal. */
export function stopOnSignal(stop: () => Promise<void>): void {
  let isStopping = false;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      if (!isStopping) runEntryPoint(stop);
      isStopping = true;
    });
  }
}
