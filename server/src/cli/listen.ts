import type { FastifyInstance } from 'fastify';
import { OperatorError } from '../operatorError';

/** `setting` is the one to change if the port is taken. */
export async function listen(
  app: FastifyInstance,
  host: string,
  port: number,
  setting: string,
): Promise<void> {
  await app.listen({ host, port }).catch((error: NodeJS.ErrnoException) => {
    throw new OperatorError(
      error.code === 'EADDRINUSE'
        ? `Port ${port} is taken: stop what uses it, or set ${setting}.`
        : `Cannot listen on ${host}:${port} (${error.code}): check HOST and ${setting}.`,
    );
  });
}
