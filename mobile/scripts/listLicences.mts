// Writes assets/licences.json: the app's own dependencies, and every package that its three bundles hold.
import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, readFileSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

const APP = fileURLToPath(new URL('..', import.meta.url));
const ROOT = join(APP, '..');
const PACKAGE_FOLDER = /node_modules\/.*(?<=node_modules\/)(@[^/]+\/)?[^/]+/;

const readJson = (path: string) => JSON.parse(readFileSync(path, 'utf8'));

function bundledFolders(): string[] {
  const output = mkdtempSync(join(tmpdir(), 'licences-'));
  const options = ['--source-maps', '--no-bytecode', '--no-minify', '--output-dir', output];
  // These bundles are only read, so any address will do.
  const env = { ...process.env, EXPO_PUBLIC_API_URL: 'https://log.example.com' };
  execFileSync('npx', ['expo', 'export', ...options], { cwd: APP, env, stdio: 'inherit' });
  const sources = readdirSync(output, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.js.map'))
    .flatMap((file): string[] => readJson(join(output, file)).sources);
  rmSync(output, { recursive: true });
  return sources.flatMap((source) => PACKAGE_FOLDER.exec(source)?.[0] ?? []);
}

function describePackage(folder: string) {
  const { name, license: licence } = readJson(join(folder, 'package.json'));
  const texts = readdirSync(folder)
    .filter((file) => /^(licen[cs]e|notice)/i.test(file))
    .map((file) => readFileSync(join(folder, file), 'utf8').replaceAll('\r', '').trim());
  // The files are wrapped at 80 columns, which a phone would wrap again.
  const text = texts.join('\n\n').replace(/(?<=\S) *\n *(?=\S)/g, ' ');
  return {
    name: name as string,
    licence: licence as string,
    text: text || `${licence}. The package ships no licence text.`,
  };
}

const direct = Object.keys(readJson(join(APP, 'package.json')).dependencies).map(
  (name) => `node_modules/${name}`,
);
const described = [...new Set([...direct, ...bundledFolders()])]
  .map((folder) => join(ROOT, folder))
  .filter((folder) => !folder.includes('@mileage') && existsSync(join(folder, 'package.json')))
  .map(describePackage);

const byName = [...new Map(described.map((entry) => [entry.name, entry])).values()].sort((one, other) =>
  one.name.localeCompare(other.name, 'en'),
);
const texts = [...new Set(byName.map(({ text }) => text))];
const packages = byName.map((entry) => ({ ...entry, text: texts.indexOf(entry.text) }));
writeFileSync(join(APP, 'assets/licences.json'), `${JSON.stringify({ packages, texts }, null, 2)}\n`);
