import { type ChildProcessWithoutNullStreams, spawn } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import type { Config } from '../config/config';
import { OperatorError } from '../operatorError';

function databaseUrlOf({ DATABASE_URL }: Config): string {
  if (DATABASE_URL) return DATABASE_URL;
  throw new OperatorError(
    'Backups need PostgreSQL (DATABASE_URL); for the embedded database, stop the server and copy DATA_DIR.',
  );
}

/** Runs one of PostgreSQL's programs while `stream` feeds or drains it. Both must succeed. */
export async function withPostgresTool(
  config: Config,
  [program, ...options]: [string, ...string[]],
  stream: (child: ChildProcessWithoutNullStreams) => Promise<void>,
): Promise<void> {
  const url = new URL(databaseUrlOf(config));
  // Arguments are visible to every user of the machine, so the password goes in the environment.
  const env = { ...process.env, ...(url.password && { PGPASSWORD: decodeURIComponent(url.password) }) };
  url.password = '';
  const child = spawn(program, [...options, '--no-password', `--dbname=${url.href}`], { env });
  await once(child, 'spawn').catch(() => {
    throw new OperatorError(`${program} was not found: install PostgreSQL's client programs.`);
  });

  const streamed = stream(child).catch((error: unknown) => {
    child.kill();
    return error;
  });
  const [[status], complaint, streamError] = await Promise.all([
    once(child, 'close'),
    text(child.stderr),
    streamed,
  ]);
  if (status !== 0 && complaint) throw new OperatorError(`${program} failed: ${complaint.split('\n')[0]}`);
  if (streamError) throw streamError;
  if (status !== 0) throw new OperatorError(`${program} was stopped.`);
}
