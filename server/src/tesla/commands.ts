import type { Command } from 'commander';

export function addTeslaCommands(program: Command): void {
  void program;
}
