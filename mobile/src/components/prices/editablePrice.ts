import type { Format } from '@mileage/core/format';

/** A price or rate for a form's field, written as money is: `0.30` and `0.725`. */
export const editablePrice = (price: string, format: Format): string =>
  format.number(price, Math.max(2, price.split('.')[1]?.length ?? 0));
