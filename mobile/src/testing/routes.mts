import { readdirSync } from 'node:fs';

export const VISITOR_ROUTES = ['/welcome', '/sign-in', '/sign-in/link'];

/** Every page's address, read from the router's folder so that a new page cannot miss its tests. */
export function routesIn(appFolder: string) {
  return readdirSync(appFolder, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.tsx') && !/_layout|^index|\+native-intent/.test(file))
    .map((file) => `/${file.replace(/\(tabs\)\/|(\/index)?\.tsx$/g, '').replace('+', '')}`);
}

/** Fills in an address such as `/trip/[id]`. */
export function pathOf(route: string, ids: Record<string, string>) {
  return route.replace(/(\w+)\/\[id]/, (_, kind: string) => `${kind}/${ids[kind]}`);
}
