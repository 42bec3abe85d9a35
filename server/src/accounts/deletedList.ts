import { appendFile, mkdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Config } from '../config/config';
import { OperatorError } from '../operatorError';

// Kept beside the backups, outside the database, so that a restore cannot bring anyone back.
const pathOf = (config: Config): string => join(config.BACKUP_DIR, 'deleted-accounts.txt');

/** Makes the list if there is none, even with no id to add. */
export async function addToDeletedList(config: Config, userIds: string[]): Promise<void> {
  await mkdir(config.BACKUP_DIR, { recursive: true, mode: 0o700 });
  await appendFile(pathOf(config), userIds.map((id) => `${id}\n`).join(''), { flush: true, mode: 0o600 });
}

export async function readDeletedList(config: Config): Promise<string[]> {
  const text = await readFile(pathOf(config), 'utf8').catch(() => {
    throw new OperatorError(
      `A restore needs the list of deleted accounts, and ${pathOf(config)} cannot be read.`,
    );
  });
  return text.match(/[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g) ?? [];
}
