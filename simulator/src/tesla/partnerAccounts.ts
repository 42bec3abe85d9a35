import { createPublicKey } from 'node:crypto';
import { LOOPBACK, type Reply } from '../http/loopback';
import { REPLIES } from './replies';
import type { Application, Region } from './state';

const KEY_PATH = '/.well-known/appspecific/com.tesla.3p.public-key.pem';
const POINT_BYTES = 65;

interface Registration {
  domain: string;
  publicKey: string;
}

/** Fetches the P-256 key of the domain in the request, or throws. Only an application on this machine is asked. */
async function readRegistration({ redirectUris }: Application, body: string): Promise<Registration> {
  const { domain } = JSON.parse(body) as { domain: string };
  const origin = redirectUris.map((uri) => new URL(uri)).find(({ hostname }) => hostname === domain);
  if (!origin || ![LOOPBACK, 'localhost'].includes(domain)) throw new Error('Not our domain.');
  const response = await fetch(new URL(KEY_PATH, origin), { redirect: 'error' });
  const key = createPublicKey(await response.text());
  if (key.asymmetricKeyDetails?.namedCurve !== 'prime256v1') throw new Error('Not a P-256 key.');
  const point = key.export({ type: 'spki', format: 'der' }).subarray(-POINT_BYTES);
  return { domain, publicKey: point.toString('hex') };
}

/** The application's registration in one region. */
export class PartnerAccount {
  readonly #application: Application;
  readonly #region: Region;
  #registered?: Registration;

  constructor(application: Application, region: Region) {
    this.#application = application;
    this.#region = region;
  }

  async register(body: string): Promise<Reply> {
    const application = this.#application;
    const registration = await readRegistration(application, body).catch(() => undefined);
    if (!registration) return REPLIES.invalid_data;
    const { domain, publicKey } = (this.#registered = registration);
    application.registeredIn = [...new Set([...application.registeredIn, this.#region])];
    return {
      status: 200,
      body: { response: { client_id: application.clientId, domain, public_key: publicKey } },
    };
  }

  publicKeyOf(domain: unknown): Reply {
    const registered = this.#registered;
    if (!registered || registered.domain !== domain) return REPLIES.not_found;
    return { status: 200, body: { response: { public_key: registered.publicKey } } };
  }
}
