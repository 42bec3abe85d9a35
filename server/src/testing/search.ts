import { readFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';

/** Those of `values` that occur in `haystack`, as text or as the hex that a dump makes of bytes. */
export function occurring(values: string[], haystack: Buffer | string) {
  return values.filter(
    (value) => haystack.includes(value) || haystack.includes(Buffer.from(value).toString('hex')),
  );
}

export function occurringInFolder(values: string[], folder: string) {
  const files = readdirSync(folder, { recursive: true, withFileTypes: true }).filter((entry) =>
    entry.isFile(),
  );
  return [
    ...new Set(files.flatMap((file) => occurring(values, readFileSync(join(file.parentPath, file.name))))),
  ];
}
