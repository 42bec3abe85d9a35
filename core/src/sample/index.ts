export * from './createSample';
export type { SampleWords, Visitor } from './visitor';
