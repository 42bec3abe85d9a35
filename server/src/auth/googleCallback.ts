import type { FastifyInstance } from 'fastify';
import type { Services } from '../services';

export function registerGoogleCallback(app: FastifyInstance, services: Services): void {
  void [app, services];
}
