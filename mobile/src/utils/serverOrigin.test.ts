import { expect, it } from 'vitest';
import { serverOrigin } from './serverOrigin';

const RELEASE = { allowHttp: false };

it.each(['https://log.example.com', 'https://log.example.com/', ' HTTPS://Log.Example.com '])(
  'reads "%s" as the origin',
  (setting) => expect(serverOrigin(setting, RELEASE)).toBe('https://log.example.com'),
);

it.each([undefined, '', 'log.example.com', 'https://log.example.com/api', 'https://me:secret@example.com'])(
  'refuses "%s"',
  (setting) => expect(serverOrigin(setting, RELEASE)).toBeUndefined(),
);

it('takes plain HTTP in development only', () => {
  expect(serverOrigin('http://dev.example:3000', { allowHttp: true })).toBe('http://dev.example:3000');
  expect(serverOrigin('http://dev.example:3000', RELEASE)).toBeUndefined();
});
