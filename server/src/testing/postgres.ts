import { randomUUID } from 'node:crypto';
import pg from 'pg';

async function run(statements: string, url = process.env.TEST_DATABASE_URL) {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(statements).finally(() => client.end());
}

/** A database of its own on the server that TEST_DATABASE_URL names: empty, unless `dump` fills it. */
export async function createTestDatabase(dump?: string) {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await run(`create database ${name}`);
  const url = new URL(process.env.TEST_DATABASE_URL!);
  url.pathname = name;
  if (dump) await run(dump, url.href);
  return { url: url.href, drop: () => run(`drop database ${name} with (force)`) };
}
