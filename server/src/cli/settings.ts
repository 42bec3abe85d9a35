import type { Config } from '../config/config';

/** Loaded only when a command runs, so that --help does not wait for it. */
export async function readSettings(): Promise<Config> {
  return (await import('../config/config')).readConfig(process.env);
}
