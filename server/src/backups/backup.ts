import { readdir, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { millisecondsInDay } from 'date-fns/constants';
import { getTableName } from 'drizzle-orm';
import { addToDeletedList } from '../accounts/deletedList';
import { sessions, signInCodes } from '../auth/tables';
import type { Config } from '../config/config';
import { rateLimits } from '../http/tables';
import { readMasterKeys, writeMasterKeys } from '../storage/masterKeyFile';
import { backupName, parseBackupName, writeBackup } from './backupFile';
import { withPostgresTool } from './postgresTools';

// A daily run then removes each before its 30th day is over.
const KEEP_MS = 28.5 * millisecondsInDay;

// Leaving sessions out is what signs everyone out at a restore.
const LEFT_OUT = [sessions, signInCodes, rateLimits].map(
  (table) => `--exclude-table-data=${getTableName(table)}`,
);

/** A retired key outlives every backup that needs it, since those were made before it was retired. */
async function removeExpired(config: Config, now: number): Promise<void> {
  const expired = (time: number | undefined): boolean => time !== undefined && now - time > KEEP_MS;
  for (const name of await readdir(config.BACKUP_DIR)) {
    if (expired(parseBackupName(name)?.madeAt)) await rm(join(config.BACKUP_DIR, name));
  }
  const keys = readMasterKeys(config.masterKeyFile);
  const kept = keys.filter(({ retiredAt }) => !(retiredAt && expired(Date.parse(retiredAt))));
  if (kept.length < keys.length) writeMasterKeys(config.masterKeyFile, kept);
}

/** Returns the new file's path. Old backups expire even if this one fails: deletion is a promise. */
export async function backUp(config: Config, now: number): Promise<string> {
  await addToDeletedList(config, []);
  await removeExpired(config, now);

  const [key] = readMasterKeys(config.masterKeyFile);
  const path = join(config.BACKUP_DIR, backupName(now, key));
  const unfinished = `${path}.part`;
  try {
    await withPostgresTool(config, ['pg_dump', '--no-owner', '--no-privileges', ...LEFT_OUT], ({ stdout }) =>
      writeBackup(unfinished, key, stdout),
    );
    await rename(unfinished, path);
  } finally {
    await rm(unfinished, { force: true });
  }
  return path;
}
