import { operations } from '@mileage/core/api';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../testing/testServer';

const server = await startTestServer();
afterAll(server.close);

test('the OpenAPI document lists every operation', async () => {
  const { paths } = await (await fetch(`${server.url}/api/openapi.json`)).json();
  const listed = Object.values(paths).flatMap((path) =>
    Object.values(path).map((route) => route.operationId),
  );
  expect(listed.sort()).toEqual(Object.keys(operations).sort());
});

test('health and readiness answer', async () => {
  expect(await (await fetch(`${server.url}/health`)).json()).toEqual({ alive: true });
  expect(await (await fetch(`${server.url}/ready`)).json()).toEqual({ ready: true });
});
