export const welcome = {
  headline: 'Your mileage log <accent>writes itself</accent>',
  promise:
    'Link your Tesla once. Every trip and home charge is recorded, adds up to the odometer, and is ready for your accountant.',
  noHardware: 'No hardware',
  readOnly: 'Read-only',
  encrypted: 'Encrypted',
  signIn: 'Sign in',
  sample: 'Try with sample data',
} as const;
