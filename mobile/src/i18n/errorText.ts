import { INPUT_FAULTS, LIMITS } from '@mileage/core/schemas';
import { failureOf } from '../services/apiFailure';
import { i18n } from './i18n';

export function errorText(error: unknown): string {
  return i18n.t(`errors.failures.${failureOf(error)}`);
}

/** Words a schema's fault code. Any other message is a form's own, and already worded. */
export function faultText(message: string | undefined): string | undefined {
  const fault = INPUT_FAULTS.find((code) => code === message);
  return fault ? i18n.t(`errors.faults.${fault}`, LIMITS) : message;
}
