import { Command } from 'commander';
import { addAddressCommands } from '../addresses/commands';
import { OperatorError } from '../operatorError';
import { addReplayCommands } from '../replay/commands';
import { addTeslaCommands } from '../tesla/commands';

const program = new Command('tesla-mileage-log');
addTeslaCommands(program);
addAddressCommands(program);
addReplayCommands(program);
await program.parseAsync().catch((error: unknown) => {
  if (!(error instanceof OperatorError)) throw error;
  program.error(error.message);
});
