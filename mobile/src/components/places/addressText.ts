import type { AddressSource } from '@mileage/core/schemas';
import { i18n } from '../../i18n';

export const addressText = (address: string, source: AddressSource): string =>
  source === 'unknown' ? i18n.t('common.unknownAddress') : address;
