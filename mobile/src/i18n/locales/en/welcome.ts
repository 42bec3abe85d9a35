export const welcome = {
  headline: 'Your mileage log <accent>writes itself</accent>',
  promise: 'Link your Tesla once. Every trip and home charge is logged, ready for your accountant.',
  noHardware: 'No hardware',
  readOnly: 'Read-only',
  encrypted: 'Encrypted',
  signIn: 'Sign in',
  sample: 'Try with sample data',
} as const;
