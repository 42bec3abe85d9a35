/** Loopback, or a Unix socket's folder: traffic to it never leaves this machine. */
export function isLocalHost(host: string): boolean {
  return /^(localhost|127(\.\d+){3}|\[?::1]?|\/.*)$/i.test(host);
}
