import type { Command } from 'commander';
import { withServices } from '../cli/withServices';

export function addAddressCommands(program: Command): void {
  program
    .command('addresses')
    .description('manage the street addresses that name trips and places')
    .command('import')
    .description('import OpenStreetMap extracts, then improve trips that only have a town; safe to repeat')
    .argument('<file...>', 'extracts in the .osm.pbf format')
    .action(async (files: string[]) => {
      const { importAddresses } = await import('./importCommand');
      await withServices((services) => importAddresses(services, files, console.log));
    });
}
