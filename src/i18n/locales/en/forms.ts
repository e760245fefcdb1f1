import type { English } from '../../types';

export const forms: English<'forms'> = {
  checkFields: 'Fix the fields marked in red.',
  uploading: 'Sending photos… {{percent}}%',
  kept: 'Your draft is kept on this phone. You can send it later.',
  restored: 'This is the draft you left last time.',
  discard: 'Discard draft',
  discardTitle: 'Discard this draft?',
  alreadySent:
    'The version before your changes was already sent. Sending again adds this as a second one.',
};
