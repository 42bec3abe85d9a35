/** Hermes has no Intl.DisplayNames, so a phone shows the flag beside the ISO code. */
export function countryName(code: string, language: string): string {
  const name = Intl.DisplayNames && new Intl.DisplayNames(language, { type: 'region' }).of(code);
  return (
    name ?? `${String.fromCodePoint(...[...code].map((letter) => 0x1f1a5 + letter.charCodeAt(0)))} ${code}`
  );
}
