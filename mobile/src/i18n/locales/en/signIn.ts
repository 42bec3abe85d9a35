export const signIn = {
  title: 'Sign in',
  headline: 'Sign in or create an account',
  intro: 'We send you a link, so there is no password to remember.',
  expired: 'Your session has ended. Sign in again: your trips and unsent edits are kept.',
  email: 'E-mail address',
  send: 'Send me a link',
  google: 'Continue with Google',
  privacy: 'How we handle your data',
  sent: {
    headline: 'Check your e-mail',
    text: 'We sent a link to {{email}}. It works once, for 15 minutes.',
    terminal: 'This server sends no e-mail. The link and the code are in the terminal where it runs.',
    code: 'Sign-in code',
    codeHint: 'Reading the e-mail on another device? Type its code here.',
    submit: 'Sign in with the code',
    resend: 'Send a new link',
    resent: 'A new link is on its way',
    otherAddress: 'Use another address',
  },
  elsewhere: {
    headline: 'Type this code where you asked to sign in',
    text: 'This link was asked for in another app or browser, so it does not sign you in here.',
    warningTitle: 'Never pass this code on',
    warning:
      'Anyone who asks you for it wants to get into your account. If you did not ask to sign in, close this page.',
    openApp: 'Open in the app',
  },
  failed: {
    title: 'You are not signed in',
    google: 'Google sign-in was not completed.',
    back: 'Back to sign-in',
  },
} as const;
