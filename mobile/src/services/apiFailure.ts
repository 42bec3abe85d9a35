import { type ErrorCode, Refusal } from '@mileage/core/schemas';

/** The server gave no answer of its own: no network, a timeout, or a gateway in its place. */
export class Unreachable extends Error {
  readonly code = 'offline';
  readonly byGateway: boolean;

  constructor({ byGateway = false } = {}) {
    super('The server could not be reached.');
    this.name = 'Unreachable';
    this.byGateway = byGateway;
  }
}

export class SampleIsReadOnly extends Error {
  readonly code = 'sample_read_only';

  constructor() {
    super('Sample data cannot be changed.');
    this.name = 'SampleIsReadOnly';
  }
}

export type Failure = ErrorCode | 'offline' | 'sample_read_only';

export function failureOf(error: unknown): Failure {
  const known = error instanceof Refusal || error instanceof Unreachable || error instanceof SampleIsReadOnly;
  return known ? error.code : 'internal';
}
