import type { Command } from 'commander';
import { readSettings } from '../cli/settings';
import { withServices } from '../cli/withServices';

export function rotateKeys(): Promise<void> {
  return withServices(async (services) => {
    const { rotateMasterKey } = await import('./rotation');
    await rotateMasterKey(services, (moved) => console.log(`${moved} accounts moved`));
    console.log('The database needs only the newest master key.');
  });
}

export function addKeyCommands(program: Command): void {
  const keys = program.command('keys').description('make and rotate master keys');

  keys
    .command('create')
    .description('add a new master key to MASTER_KEY_FILE, making the file if there is none')
    .action(async () => {
      const { masterKeyFile } = await readSettings();
      const { id } = (await import('./masterKeyFile')).addMasterKey(masterKeyFile, Date.now());
      console.log(
        `Added master key ${id} to ${masterKeyFile}. Keep a copy away from the database and its backups.`,
      );
    });

  keys
    .command('rotate')
    .description('move the database to the newest master key; run it again if it is interrupted')
    .action(rotateKeys);
}
