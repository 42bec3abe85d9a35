import type { OfficialRate } from '@mileage/core/schemas';
import type { Logger } from 'pino';
import { type Geocoder, createGeocoder } from './addresses/geocoder';
import { type Clock, systemClock } from './clock';
import type { Config } from './config/config';
import { createLogger } from './logger';
import { type Mailer, createMailer } from './mail/mailer';
import { loadOfficialRates } from './rates/officialRates';
import { type Database, type Db, openDatabase } from './storage/database';
import { type Keyring, openKeyring } from './storage/keyring';
import { type FleetApi, createFleetApi } from './tesla/fleetApi';

/** All that the API, the poller and the commands need from outside. */
export interface Services {
  config: Config;
  clock: Clock;
  log: Logger;
  db: Db;
  keyring: Keyring;
  mailer: Mailer;
  geocoder: Geocoder;
  tesla: FleetApi;
  officialRates: OfficialRate[];
  close(): Promise<void>;
}

export type Replacements = Partial<Pick<Services, 'clock' | 'log' | 'mailer' | 'geocoder' | 'tesla'>> & {
  database?: Database;
};

export async function openServices(config: Config, replacements: Replacements = {}): Promise<Services> {
  const {
    clock = systemClock,
    log = createLogger(config.LOG_LEVEL),
    mailer = createMailer(config),
    geocoder = createGeocoder(),
    tesla = createFleetApi(config),
  } = replacements;
  const officialRates = loadOfficialRates(config);
  const { db, close } = replacements.database ?? (await openDatabase(config, log));
  try {
    const keyring = await openKeyring(db, config, clock.now());
    return { config, clock, log, db, keyring, mailer, geocoder, tesla, officialRates, close };
  } catch (error) {
    await close();
    throw error;
  }
}
