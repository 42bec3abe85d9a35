import type { Command } from 'commander';
import { readConfig } from '../config/config';

export function addBackupCommands(program: Command): void {
  program
    .command('backup')
    .description('write an encrypted backup to BACKUP_DIR, and remove expired backups and master keys')
    .action(async () => {
      const { backUp } = await import('./backup');
      console.log(`Wrote ${await backUp(readConfig(process.env), Date.now())}`);
    });

  program
    .command('restore')
    .argument('<file>', 'a backup')
    .description('restore a backup into an empty database, less the accounts deleted since')
    .action(async (file: string) => {
      const { restore } = await import('./restore');
      await restore(readConfig(process.env), file);
      console.log('Restored. Everyone is signed out.');
    });
}
