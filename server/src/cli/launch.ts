import { type Environment, readConfig } from '../config/config';
import { loadVerifier } from '../entitlements/billing';
import { createApp } from '../http/app';
import { createMetricsApp } from '../http/metricsApp';
import { startUpkeep } from '../jobs/upkeep';
import { createLogger } from '../logger';
import { OperatorError } from '../operatorError';
import { createPoller } from '../polling/poller';
import { type Services, openServices } from '../services';
import { openDatabase } from '../storage/database';
import { listen } from './listen';

export type Role = 'api' | 'worker';

/** Starts the parts in order. Each hands `onStop` the way to stop it, to be called in reverse. */
export async function launch(
  environment: Environment,
  only: Role | undefined,
  onStop: (stop: () => unknown) => void,
): Promise<Services> {
  const given = readConfig(environment);
  if (only && !given.TESLA_CLIENT_ID) {
    throw new OperatorError('--only needs Tesla credentials, since the simulated car lives in one process.');
  }
  await loadVerifier(given);

  console.log('Opening the database…');
  const log = createLogger(given.LOG_LEVEL);
  // First, because its lock guards the whole data folder.
  const database = await openDatabase(given, log);
  onStop(database.close);

  const simulated = given.TESLA_CLIENT_ID
    ? null
    : await (await import('../local/simulatedTesla')).startSimulatedTesla(given);
  if (simulated) onStop(simulated.close);
  const config = readConfig({ ...environment, ...simulated?.env });
  const services = await openServices(config, {
    log,
    database: { db: database.db, close: async () => undefined },
  });

  if (only !== 'worker') {
    const app = await createApp(services);
    onStop(() => app.close());
    await listen(app, config.HOST, config.PORT, 'PORT');
  }
  if (only === 'api') return services;

  const poller = (await simulated?.attach(services)) ?? createPoller(services);
  if (config.METRICS_PORT) {
    const metrics = createMetricsApp(poller.registry);
    onStop(() => metrics.close());
    await listen(metrics, '127.0.0.1', config.METRICS_PORT, 'METRICS_PORT');
  }
  poller.start();
  onStop(() => poller.stop());
  onStop(startUpkeep(services));
  return services;
}
