import type { English } from '../../types';

export const failure: English<'failure'> = {
  offline: 'You are offline',
  unreachable: 'The service cannot be reached',
  signedOut: 'You need to sign in again',
  denied: 'You do not have access to this',
  notFound: 'This could not be found',
  invalid: 'Some details are not valid',
  conflict: 'This has just changed',
  rateLimited: 'Too many tries',
  unknown: 'Something went wrong',
  banned: 'Your account is banned, so it cannot post or send.',
  paused: 'You were posting too fast, so your account is paused until {{until}}.',
  tryAgainAt: 'Too many tries. Try again after {{until}}.',
  advice: {
    offline: 'Turn on Wi-Fi or mobile data, then try again.',
    unreachable: 'The signal may be weak. Wait a moment, then try again.',
    signedOut: 'Open the menu on Home to sign in.',
    denied: 'It may be hidden, or belong to another account.',
    notFound: 'It may have been deleted, or the link is wrong.',
    invalid: 'Check the details, then try again.',
    conflict: 'Try again to see the latest version.',
    rateLimited: 'Wait a while, then try again.',
    unknown: 'Try again. If it goes on, close and reopen the app.',
  },
};
