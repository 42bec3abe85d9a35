// Takes away what Node has and a phone's engine may lack, so that code which needs it fails here first.

const LACKING: [owner: object, names: string[]][] = [
  [Intl, ['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter']],
  [Intl, ['supportedValuesOf']],
  [Intl.NumberFormat.prototype, ['formatToParts', 'formatRange']],
  [Intl.DateTimeFormat.prototype, ['formatRange']],
  [Array.prototype, ['toSorted']],
  [Object, ['groupBy']],
  [Map, ['groupBy']],
  [globalThis, ['crypto']],
];

for (const [owner, names] of LACKING) for (const name of names) Reflect.deleteProperty(owner, name);
