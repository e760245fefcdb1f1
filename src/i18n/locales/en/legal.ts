import type { English } from '../../types';

export const legal: English<'legal'> = {
  about: 'About Được Mùa',
  terms: 'Terms of use',
  privacy: 'Privacy notice',
  contact: 'Contact support',
  addressCopied: 'E-mail address copied',
  purpose:
    'Được Mùa helps farmers check prices and the weather, recognise pests, ask experts, share what they know and trade their produce. It is free and shows no adverts.',
  whenToWrite: 'E-mail us when you need help, have a suggestion or want to complain.',
};
