import Fastify, { type FastifyInstance } from 'fastify';
import type pg from 'pg';
import { collectDefaultMetrics, Gauge, Histogram, register } from 'prom-client';

/** Serves Prometheus metrics for `app` on a separate listener, so that the public port never exposes them. */
export async function serveMetrics(
  app: FastifyInstance,
  pool: pg.Pool,
  address: { host: string; port: number },
): Promise<void> {
  collectDefaultMetrics();
  const requestDuration = new Histogram({
    name: 'cheerline_request_duration_seconds',
    help: 'HTTP request duration',
    labelNames: ['method', 'route', 'status'],
  });
  new Gauge({
    name: 'cheerline_database_waiting_requests',
    help: 'Requests that are waiting for a database connection',
    collect() {
      this.set(pool.waitingCount);
    },
  });
  app.addHook('onResponse', (request, reply, done) => {
    const labels = {
      method: request.method,
      route: request.routeOptions.url ?? 'unmatched',
      status: reply.statusCode,
    };
    requestDuration.observe(labels, reply.elapsedTime / 1000);
    done();
  });

  const metricsApp = Fastify();
  metricsApp.get('/metrics', async (_request, reply) =>
    reply.type(register.contentType).send(await register.metrics()),
  );
  app.addHook('onClose', () => metricsApp.close());
  await metricsApp.listen(address);
}
