import type { Command } from 'commander';

export function addReplayCommands(program: Command): void {
  program
    .command('replay')
    .description("turn recordings of a car's replies into a log, in a throwaway database")
    .argument('<files...>', 'recordings, one JSON call a line; each file is a new car')
    .option('--json', 'print one line of JSON for each file')
    .action(async (files: string[], { json }: { json?: boolean }) => {
      const { replayFiles } = await import('./replay');
      const { formatLog } = await import('./formatLog');
      for await (const { file, log } of replayFiles(files, process.env)) {
        console.log(json ? JSON.stringify(log) : `${file}\n${formatLog(log)}\n`);
      }
    });
}
