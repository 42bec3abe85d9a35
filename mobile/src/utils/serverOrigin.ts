/**
 * The origin in `EXPO_PUBLIC_API_URL`, or undefined if a phone could not use it. Both systems block plain HTTP
 * in a release build.
 */
export function serverOrigin(setting = '', { allowHttp }: { allowHttp: boolean }): string | undefined {
  if (!URL.canParse(setting)) return undefined;
  const { href, origin, protocol } = new URL(setting);
  const reachable = protocol === 'https:' || (allowHttp && protocol === 'http:');
  return reachable && href === `${origin}/` ? origin : undefined;
}
