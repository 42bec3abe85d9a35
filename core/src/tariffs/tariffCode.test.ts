import { describe, expect, it } from 'vitest';
import { parseTariffCode } from './tariffCode';

describe('parseTariffCode', () => {
  it.each([
    'E-1R-GO-VAR-22-10-14-A',
    '  e-1r-go-var-22-10-14-a\n',
    'E 1R GO VAR 22 10 14 A',
    'E–1R–GO–VAR - 22-10-14-A',
  ])('reads %j', (typed) => {
    expect(parseTariffCode(typed)).toEqual({ code: 'E-1R-GO-VAR-22-10-14-A', product: 'GO-VAR-22-10-14' });
  });

  it.each([
    ['G-1R-VAR-22-11-01-A', 'tariff_code_invalid'],
    ['Octopus Go', 'tariff_code_invalid'],
    ['GO-VAR-22-10-14', 'tariff_code_invalid'],
    ['E-1R-VAR-22-11-01-I', 'tariff_code_invalid'],
    ['E-1R-VAR/22?page=2-A', 'tariff_code_invalid'],
    ['E-1R-AGILE-OUTGOING-19-05-13-A', 'tariff_export'],
    ['E-1R-FLUX-EXPORT-23-02-14-A', 'tariff_export'],
    ['E-1R-SEG-FIX-20-07-07-A', 'tariff_export'],
    ['E-2R-VAR-22-11-01-A', 'tariff_unsupported'],
    ['E-FLAT2R-SILVER-23-12-06-A', 'tariff_unsupported'],
    ['E-1R-AGILE-24-10-01-C', 'tariff_unsupported'],
    ['E-1R-INTELLI-VAR-24-10-29-A', 'tariff_unsupported'],
    ['E-1R-IOG-SMB-VAR-24-10-29-H', 'tariff_unsupported'],
  ])('refuses %s as %s', (typed, code) => {
    expect(() => parseTariffCode(typed)).toThrow(expect.objectContaining({ code }));
  });
});
