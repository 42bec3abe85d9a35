import { type JWK, SignJWT, exportJWK, generateKeyPair } from 'jose';
import { HOUR, SECOND } from '../time';

export const ALGORITHM = 'RS256';
const KEY_ID = 'simulated-key';

export interface Identity {
  sub: string;
  email: string;
  /** True unless given. */
  emailVerified?: boolean;
  /** The Workspace domain of a managed account. */
  hd?: string;
  name?: string;
}

export type TokenFlaw = 'bad_signature' | 'wrong_issuer' | 'wrong_audience' | 'expired' | 'wrong_nonce';

export interface TokenOrder {
  identity: Identity;
  issuer: string;
  audience: string;
  nonce?: string;
  flaw?: TokenFlaw;
  now: number;
}

export interface Signer {
  publicKeys: JWK[];
  sign(order: TokenOrder): Promise<string>;
}

export async function createSigner(): Promise<Signer> {
  const { publicKey, privateKey } = await generateKeyPair(ALGORITHM);
  return {
    publicKeys: [{ ...(await exportJWK(publicKey)), kid: KEY_ID, alg: ALGORITHM, use: 'sig' }],
    async sign({ identity: { emailVerified = true, ...claims }, issuer, audience, nonce, flaw, now }) {
      const issuedAt = flaw === 'expired' ? now - 2 * HOUR : now;
      return new SignJWT({
        ...claims,
        email_verified: emailVerified,
        nonce: flaw === 'wrong_nonce' ? 'another-nonce' : nonce,
      })
        .setProtectedHeader({ alg: ALGORITHM, kid: KEY_ID })
        .setIssuer(flaw === 'wrong_issuer' ? 'https://issuer.invalid' : issuer)
        .setAudience(flaw === 'wrong_audience' ? 'another-client' : audience)
        .setIssuedAt(Math.floor(issuedAt / SECOND))
        .setExpirationTime(Math.floor((issuedAt + HOUR) / SECOND))
        .sign(flaw === 'bad_signature' ? (await generateKeyPair(ALGORITHM)).privateKey : privateKey);
    },
  };
}
