import type { Command } from 'commander';

export function addAddressCommands(program: Command): void {
  void program;
}
