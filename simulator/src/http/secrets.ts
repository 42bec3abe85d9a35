import { createHash, randomBytes } from 'node:crypto';

export function newSecret(prefix = ''): string {
  return prefix + randomBytes(24).toString('base64url');
}

/** Also PKCE's S256 challenge of a verifier. */
export function hashOf(secret: string): string {
  return createHash('sha256').update(secret).digest('base64url');
}
