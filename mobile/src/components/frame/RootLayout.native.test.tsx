import { createHash } from 'node:crypto';
import { readdirSync } from 'node:fs';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from 'expo-router/testing-library';
import * as SecureStore from 'expo-secure-store';
import * as WebBrowser from 'expo-web-browser';
import { TOKEN, account, keychain, openApp, press } from '../../testing/phone';

const expectPath = (path: string) => waitFor(() => expect(screen).toHavePathname(path));

describe('every route mounts', () => {
  const SIGNED_OUT = ['/welcome', '/sign-in'];
  const routes = readdirSync('app', { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.tsx') && !/_layout|^index/.test(file))
    .map((file) => `/${file.replace(/\(tabs\)\/|(\/index)?\.tsx$/g, '').replace('+', '')}`);

  it.each(routes)('%s', async (route) => {
    const { vehicles, rules, places, months } = await account('getOverview');
    const { trips } = await account('getMonth', { params: { month: months.at(-2)!.month } });
    const records = { car: vehicles, rule: rules, place: places, trip: trips };
    const path = route.replace(
      /(\w+)\/\[id]/,
      (_, kind: keyof typeof records) => `${kind}/${records[kind][0]!.id}`,
    );

    await openApp(path, { signedIn: !SIGNED_OUT.includes(route) });

    expect(await screen.findAllByRole('heading')).not.toHaveLength(0);
    expect(screen).toHavePathname(path);
    expect(screen.queryByLabelText('Loading')).toBeNull();
    expect(screen.queryByText('Something went wrong')).toBeNull();
    expect(screen.queryByText('Page not found') !== null).toBe(route === '/not-found');
  });
});

describe('signing in', () => {
  const CODE = 'ABCD-2345';

  async function openSignIn() {
    const asked = jest.fn(() => ({ url: 'https://google.example/' }));
    const createSession = jest.fn(() => ({ token: TOKEN }));
    const answers = {
      requestSignInLink: asked,
      startGoogleSignIn: asked,
      createSession,
      endSession: () => ({}),
    };
    return { asked, createSession, ...(await openApp('/sign-in', { signedIn: false, answers })) };
  }

  it("follows the mail's deep link, and keeps the token in the secure store until signing out", async () => {
    const { asked, createSession, followLink } = await openSignIn();
    fireEvent.changeText(await screen.findByLabelText('E-mail address'), 'anna@example.com');
    await press('Send me a link');
    await screen.findByText('Check your e-mail');
    const verifier = keychain.get('mileage.verifier')!;
    const challenge = createHash('sha256').update(verifier).digest('base64url');
    expect(asked).toHaveBeenCalledWith({ body: expect.objectContaining({ challenge }) });

    await followLink(`teslamileagelog://sign-in/link?code=${CODE}&challenge=${challenge}`);

    await expectPath('/trips');
    expect(createSession.mock.calls).toEqual([[{ body: { code: CODE, verifier } }]]);
    expect([...keychain.values()]).toEqual([TOKEN]);
    expect(SecureStore.setItemAsync).toHaveBeenCalledWith('mileage.token', TOKEN, {
      keychainAccessible: 'this device only',
    });
    expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain(TOKEN);

    await followLink('teslamileagelog://settings');
    await press('Sign out');
    await expectPath('/welcome');
    expect(keychain.size).toBe(0);
  });

  it("signs into nothing with another device's link", async () => {
    const { createSession, followLink } = await openSignIn();
    await followLink(`teslamileagelog://sign-in/link?code=${CODE}&challenge=${'a'.repeat(43)}`);
    expect(await screen.findByText(CODE)).toBeVisible();
    expect(createSession).not.toHaveBeenCalled();
  });

  it('returns from Google and spends the code once', async () => {
    const verifier = 'v'.repeat(64);
    keychain.set('mileage.verifier', verifier);
    const challenge = createHash('sha256').update(verifier).digest('base64url');
    const { asked, createSession, browserReturns } = await openSignIn();
    browserReturns(`teslamileagelog://sign-in/link?via=google&code=${CODE}&challenge=${challenge}`);

    await press('Continue with Google');

    await expectPath('/trips');
    expect(asked).toHaveBeenCalledWith({ body: { challenge, app: 'phone' } });
    expect(createSession).toHaveBeenCalledTimes(1);
  });
});

describe('linking a car', () => {
  const RETURN = 'teslamileagelog://link-car?code=EU_1&state=phone.2';
  const car = { vin: '5YJ3E7EBXS0000001', displayName: 'Blue', shared: false, linked: false };

  function server() {
    return {
      startCarLink: () => ({ url: 'https://tesla.example/consent' }),
      finishCarLink: jest.fn(() => ({ linkId: 'link', cars: [car] })),
      addVehicles: jest.fn(() => []),
    };
  }

  it('offers a retry when the browser is closed, then spends the code once', async () => {
    const answers = server();
    const { browserReturns } = await openApp('/link-car', { answers });
    browserReturns(null);
    await press('Continue to Tesla');
    await screen.findByText('Access not granted');
    expect(WebBrowser.openAuthSessionAsync).toHaveBeenLastCalledWith(
      'https://tesla.example/consent',
      'teslamileagelog://link-car',
    );

    browserReturns(RETURN);
    await press('Try again');
    await press('Start logging 1 car');

    await expectPath('/trips');
    expect(answers.finishCarLink.mock.calls).toEqual([[{ body: { code: 'EU_1', state: 'phone.2' } }]]);
    expect(answers.addVehicles.mock.calls).toEqual([[{ body: { linkId: 'link', vins: [car.vin] } }]]);
  });

  it('finishes when the return starts the app afresh', async () => {
    await openApp(RETURN.replace('teslamileagelog:/', ''), { answers: server() });
    expect(await screen.findByRole('checkbox', { name: /Blue/ })).toBeChecked();
  });
});
