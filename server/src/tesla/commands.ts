import type { Command } from 'commander';
import { readConfig } from '../config/config';

export function addTeslaCommands(program: Command): void {
  program
    .command('tesla')
    .description('set up the application at Tesla')
    .command('register')
    .description('make the key pair if there is none, and register PUBLIC_URL in both regions')
    .action(async () => {
      const { registerWithTesla } = await import('./register');
      await registerWithTesla(readConfig(process.env), console.log);
    });
}
