import { readConfig } from '../config/config';
import type { Services } from '../services';

/** Runs an operator's command against the configured database, and closes it afterwards. */
export async function withServices(work: (services: Services) => Promise<void>): Promise<void> {
  const config = readConfig(process.env);
  const services = await (await import('../services')).openServices(config);
  try {
    await work(services);
  } finally {
    await services.close();
  }
}
