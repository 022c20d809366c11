import type { FastifyInstance } from 'fastify';

/**
 * Makes `app.close()` end keep-alive connections and wait for handlers, which keep running after their client
 * has disconnected. Returns the function that registers a handler's result.
 */
export function registerGracefulClose(app: FastifyInstance) {
  const runningHandlers = new Set<unknown>();
  let isClosing = false;

  app.addHook('onSend', (_request, reply, _payload, done) => {
    if (isClosing) reply.header('connection', 'close');
    done();
  });
  app.addHook('preClose', (done) => {
    isClosing = true;
    done();
  });
  app.addHook('onClose', async () => {
    await Promise.allSettled(runningHandlers);
  });

  return function trackHandler(result: unknown): unknown {
    if (!(result instanceof Promise)) return result;
    runningHandlers.add(result);
    return result.finally(() => runningHandlers.delete(result));
  };
}
