import Fastify, { type FastifyInstance } from 'fastify';
import type { Registry } from 'prom-client';

/** An app of its own, so that the public proxy has no route to it. */
export function createMetricsApp(registry: Registry): FastifyInstance {
  return Fastify().get('/metrics', async (_request, reply) =>
    reply.type(registry.contentType).send(await registry.metrics()),
  );
}
