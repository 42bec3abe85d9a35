import type { FastifyInstance } from 'fastify';
import type { Services } from '../services';

export function registerTeslaRoutes(app: FastifyInstance, services: Services): void {
  void [app, services];
}
