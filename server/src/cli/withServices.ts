import { readConfig } from '../config/config';
import { type Services, openServices } from '../services';

/** Runs an operator's command against the configured database, and closes it afterwards. */
export async function withServices(work: (services: Services) => Promise<void>): Promise<void> {
  const services = await openServices(readConfig(process.env));
  try {
    await work(services);
  } finally {
    await services.close();
  }
}
