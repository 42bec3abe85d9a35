import type { Command } from 'commander';
import { readSettings } from '../cli/settings';
import { rotateKeys } from '../storage/commands';

export function addBackupCommands(program: Command): void {
  program
    .command('backup')
    .description('write an encrypted backup to BACKUP_DIR, and remove expired backups and master keys')
    .action(async () => {
      const { backUp } = await import('./backup');
      console.log(`Wrote ${await backUp(await readSettings(), Date.now())}`);
    });

  program
    .command('restore')
    .argument('<file>', 'a backup')
    .description('restore a backup into an empty database, less the accounts deleted since')
    .action(async (file: string) => {
      const { restore } = await import('./restore');
      await restore(await readSettings(), file);
      console.log('Restored. Everyone is signed out.');
      // The backup may be from before a rotation.
      await rotateKeys();
    });
}
