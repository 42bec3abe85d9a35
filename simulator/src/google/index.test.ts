import * as oidc from 'openid-client';
import { afterAll, afterEach, expect, it } from 'vitest';
import { startGoogleSimulator } from '.';

const REDIRECT_URI = 'http://127.0.0.1:9/callback';
const google = await startGoogleSimulator({ redirectUris: [REDIRECT_URI] });
const { GOOGLE_ISSUER, GOOGLE_CLIENT_ID, GOOGLE_CLIENT_SECRET } = google.env;
const client = await oidc.discovery(
  new URL(GOOGLE_ISSUER),
  GOOGLE_CLIENT_ID,
  GOOGLE_CLIENT_SECRET,
  undefined,
  {
    execute: [oidc.allowInsecureRequests, oidc.enableNonRepudiationChecks],
  },
);
afterEach(() => void (google.flaw = undefined));
afterAll(() => google.close());

const verifier = oidc.randomPKCECodeVerifier();
const authorizeUrl = oidc.buildAuthorizationUrl(client, {
  redirect_uri: REDIRECT_URI,
  scope: 'openid email',
  state: 's',
  nonce: 'n',
  code_challenge: await oidc.calculatePKCECodeChallenge(verifier),
  code_challenge_method: 'S256',
}).href;

const exchange = (returnUrl: string, pkceCodeVerifier = verifier) =>
  oidc.authorizationCodeGrant(client, new URL(returnUrl), {
    pkceCodeVerifier,
    expectedState: 's',
    expectedNonce: 'n',
  });

it('signs in the chosen identity, once a code', async () => {
  const identity = { sub: '7', email: 'ann@example.com', hd: 'example.com' };
  const returnUrl = google.authorize(authorizeUrl, { identity: { ...identity, emailVerified: false } });
  expect((await exchange(returnUrl)).claims()).toMatchObject({ ...identity, email_verified: false });
  await expect(exchange(returnUrl)).rejects.toMatchObject({ error: 'invalid_grant' });
});

it('refuses a wrong verifier and an unregistered redirect', async () => {
  const stolen = exchange(google.authorize(authorizeUrl), oidc.randomPKCECodeVerifier());
  await expect(stolen).rejects.toMatchObject({ error: 'invalid_grant' });
  expect((await fetch(authorizeUrl.replace('callback', 'other'))).status).toBe(400);
});

it("follows the page's buttons", async () => {
  const press = async (decision: string) =>
    (
      await fetch(authorizeUrl, {
        method: 'POST',
        body: new URLSearchParams({ decision }),
        redirect: 'manual',
      })
    ).headers.get('location')!;
  expect((await exchange(await press('continue'))).claims()?.email).toBe(google.identity.email);
  await expect(exchange(await press('cancel'))).rejects.toMatchObject({ error: 'access_denied' });
});

it.each([
  ['bad_signature', /signature/],
  ['wrong_issuer', /"iss"/],
  ['wrong_audience', /"aud"/],
  ['expired', /"exp"/],
  ['wrong_nonce', /"nonce"/],
] as const)('can issue a token with the flaw %s', async (flaw, complaint) => {
  google.flaw = flaw;
  await expect(exchange(google.authorize(authorizeUrl))).rejects.toMatchObject({
    cause: { message: expect.stringMatching(complaint) },
  });
});
