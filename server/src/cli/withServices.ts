import type { Services } from '../services';
import { readSettings } from './settings';

/** Runs an operator's command against the configured database, and closes it afterwards. */
export async function withServices(work: (services: Services) => Promise<void>): Promise<void> {
  const config = await readSettings();
  const services = await (await import('../services')).openServices(config);
  try {
    await work(services);
  } finally {
    await services.close();
  }
}
