import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Clock } from '../clock';
import { type Environment, readConfig } from '../config/config';
import { createLogger } from '../logger';
import { pollingSettings } from '../polling/settings';
import { type Services, openServices } from '../services';
import { openEmbedded } from '../storage/embedded';

/** A database in memory under a temporary master key. Of the operator's settings, only the polling intervals count. */
export async function openThrowawayServices(environment: Environment, clock: Clock): Promise<Services> {
  const intervals = Object.fromEntries(Object.keys(pollingSettings).map((name) => [name, environment[name]]));
  const keyFolder = mkdtempSync(join(tmpdir(), 'mileage-replay-'));
  const removeKey = (): void => rmSync(keyFolder, { recursive: true, force: true });
  try {
    const config = readConfig({ ...intervals, DATA_DIR: keyFolder });
    const log = createLogger('warn', process.stderr);
    const services = await openServices(config, { clock, log, database: await openEmbedded(undefined, log) });
    return { ...services, close: () => services.close().finally(removeKey) };
  } catch (error) {
    removeKey();
    throw error;
  }
}
