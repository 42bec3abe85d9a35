import { Refusal } from '../schemas';

export interface TariffCode {
  /** `E-1R-GO-VAR-22-10-14-A`: fuel, registers, product and region. */
  code: string;
  product: string;
}

const ELECTRICITY_CODE = /^E-([A-Z]*\dR)-([A-Z0-9]+(?:-[A-Z0-9]+)*)-[A-HJ-NP]$/;
const EXPORT_PRODUCT = /OUTGOING|EXPORT|\bSEG\b/;

/**
 * Prices that change by the half hour or by the day, or have three levels. And Intelligent Go, whose
 * rows would fit, but which is also cheap at hours that only the customer's account knows.
 */
const UNSUPPORTED_PRODUCT = /\b(AGILE|COSY|FLUX|SILVER|INTELLI|IOG)\b/;

/** Takes the code as it is typed or pasted, and refuses one that cannot become price periods. */
export function parseTariffCode(typed: string): TariffCode {
  const code = typed
    .trim()
    .toUpperCase()
    .replace(/[\s\u2010-\u2015-]+/g, '-');
  const [, registers, product] = ELECTRICITY_CODE.exec(code) ?? [];
  if (!product) throw new Refusal('tariff_code_invalid');
  if (EXPORT_PRODUCT.test(product)) throw new Refusal('tariff_export');
  if (registers !== '1R' || UNSUPPORTED_PRODUCT.test(product)) throw new Refusal('tariff_unsupported');
  return { code, product };
}
