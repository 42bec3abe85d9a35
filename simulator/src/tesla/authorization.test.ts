import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { decodeJwt } from 'jose';
import { afterAll, describe, expect, it, onTestFinished } from 'vitest';
import { DAY, HOUR } from '../time';
import { SCOPES, startWithClient } from './testing/driver';

const { tesla, clock, authorizeUrl, exchange, refresh, addDriver } = await startWithClient();
afterAll(() => tesla.close());

const press = (url: string, decision: string) =>
  fetch(url, { method: 'POST', body: new URLSearchParams({ decision }), redirect: 'manual' });
const returnedBy = (response: Response) =>
  Object.fromEntries(new URL(response.headers.get('location')!).searchParams);
const scopesIn = (reply: { json(): { access_token: string } }) => decodeJwt(reply.json().access_token).scp;

describe('consent', () => {
  it('says it is simulated, and Allow gives a code that works once', async () => {
    tesla.addAccount({ region: 'na' });
    expect(await (await fetch(authorizeUrl())).text()).toContain('This is not Tesla');
    const { code, state } = returnedBy(await press(authorizeUrl(), 'allow'));
    expect([code!.slice(0, 3), state]).toEqual(['NA_', 'our-state']);
    const tokens = (await exchange(code!)).json();
    expect(tokens).toMatchObject({ expires_in: 28_800, refresh_token: expect.stringMatching(/^NA_/) });
    expect(decodeJwt(tokens.access_token)).toMatchObject({ scp: SCOPES, ou_code: 'NA' });
    expect((await exchange(code!)).json().error).toBe('invalid_auth_code');
  });

  it('returns an error and no code after Deny', async () => {
    tesla.addAccount();
    const returned = returnedBy(await press(authorizeUrl(), 'deny'));
    expect(returned).toMatchObject({ error: 'login_cancelled', state: 'our-state' });
    expect(returned.code).toBeUndefined();
  });

  it.each([
    { client_id: 'other' },
    { redirect_uri: 'http://127.0.0.1:9/other' },
    { response_type: 'token' },
    { scope: 'openid everything' },
    { state: '' },
  ])('is refused for %o', async (query) => {
    tesla.addAccount();
    expect((await press(authorizeUrl(query), 'allow')).status).toBe(400);
    expect(() => tesla.consent(authorizeUrl(query))).toThrow(Object.keys(query)[0]);
  });

  it.each([
    [{ redirect_uri: 'http://127.0.0.1:9/other' }, 'invalid_redirect_url'],
    [{ client_secret: 'wrong' }, 'unauthorized_client'],
    [{ audience: 'http://127.0.0.1:9' }, 'invalid_request'],
    [{ grant_type: 'password' }, 'unsupported_grant_type'],
  ])('is not exchanged with %o', async (form, error) => {
    tesla.addAccount();
    const reply = await exchange(tesla.consent(authorizeUrl()).code, form);
    expect([reply.status, reply.json().error]).toEqual([400, error]);
  });

  it('gives a code that expires', async () => {
    tesla.addAccount();
    const { code } = tesla.consent(authorizeUrl());
    clock.time += HOUR;
    expect((await exchange(code)).json().error).toBe('invalid_auth_code');
  });

  it('repeats a smaller grant unless the missing scopes are asked for', async () => {
    tesla.addAccount();
    tesla.consent(authorizeUrl(), { withoutScopes: ['vehicle_location'] });
    expect(scopesIn(await exchange(tesla.consent(authorizeUrl()).code))).toEqual(SCOPES.slice(0, 3));
    const prompted = tesla.consent(authorizeUrl({ prompt_missing_scopes: 'true' }));
    expect(scopesIn(await exchange(prompted.code))).toEqual(SCOPES);
  });
});

describe('a refresh token', () => {
  it('works again for a day after its use, and ends the pair that it gave before', async () => {
    const { tokens, data } = addDriver();
    const unsaved = (await refresh(tokens)).json();
    expect((await data()).status).toBe(401);
    clock.time += 23 * HOUR;
    const saved = (await refresh(tokens)).json();
    expect((await refresh(unsaved)).json().error).toBe('login_required');
    clock.time += HOUR;
    expect((await refresh(tokens)).status).toBe(401);
    expect((await data(undefined, saved)).status).toBe(200);
  });

  it('is dead once its successor was used', async () => {
    const { tokens } = addDriver();
    await refresh((await refresh(tokens)).json());
    expect((await refresh(tokens)).status).toBe(401);
  });

  it('outlives the access token, but not three months', async () => {
    const { tokens, data } = addDriver();
    clock.time += 8 * HOUR;
    expect((await data()).json()).toEqual({ error: 'token expired' });
    const renewed = (await refresh(tokens)).json();
    expect((await data(undefined, renewed)).status).toBe(200);
    clock.time += 90 * DAY;
    expect((await refresh(renewed)).status).toBe(401);
  });
});

describe('losing access', () => {
  it('by a new password ends both tokens', async () => {
    const { account, tokens, data } = addDriver();
    account.changePassword();
    expect((await data()).json()).toEqual({ error: 'token expired' });
    expect((await refresh(tokens)).json().error_description).toBe('Login required');
  });

  it('on the revoke page ends both tokens, also after a new consent', async () => {
    const { tokens, data } = addDriver();
    const { TESLA_AUTH_URL, TESLA_CLIENT_ID } = tesla.env;
    const page = `${TESLA_AUTH_URL}/user/revoke/consent?revoke_client_id=${TESLA_CLIENT_ID}`;
    const response = await press(`${page}&back_url=http://127.0.0.1:9/settings`, 'revoke');
    expect(response.headers.get('location')).toBe('http://127.0.0.1:9/settings');
    tesla.consent(authorizeUrl());
    expect((await data()).status).toBe(401);
    expect((await refresh(tokens)).text).toContain('User revoked consent');
  });

  it('to the location fails only the calls that ask for it', async () => {
    const { account, tokens, data } = addDriver();
    account.removeScope('vehicle_location');
    expect(await data()).toMatchObject({ status: 403, text: expect.stringContaining('vehicle_location') });
    expect((await data('vehicle_state')).status).toBe(200);
    expect(scopesIn(await refresh(tokens))).toEqual(SCOPES.slice(0, 3));
  });
});

it('keeps a link across a restart, with no token or VIN in its file', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'simulator-test-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const stateFile = join(folder, 'tesla.json');
  const before = await startWithClient({ stateFile });
  const { car, tokens } = before.addDriver();
  await before.tesla.close();
  const saved = readFileSync(stateFile, 'utf8');
  expect(
    [car.vin, tokens.access_token, tokens.refresh_token!].filter((text) => saved.includes(text)),
  ).toEqual([]);

  const after = await startWithClient({ stateFile });
  onTestFinished(() => after.tesla.close());
  after.tesla.addAccount({ cars: [car] });
  expect((await after.call(tokens, `/vehicles/${car.vin}`)).status).toBe(200);
  expect((await after.refresh(tokens)).status).toBe(200);
});
