import ipaddr from 'ipaddr.js';

/** Whom a rate limit counts. An IPv6 customer has a whole /64, so that counts as one. */
export function clientOf(ip: string): string {
  if (!ipaddr.isValid(ip)) return ip;
  const address = ipaddr.process(ip);
  return address.toByteArray().slice(0, 8).join('.');
}
