import type { English } from '../../types';

export const privacy: English<'privacy'> = {
  title: 'My data',
  export: {
    title: 'Get a copy of your data',
    text: 'One JSON file with everything Được Mùa holds about you, and links to your photos.',
    start: 'Export my data',
    gathered_one: '{{count}} item so far…',
    gathered_other: '{{count}} items so far…',
  },
  deletion: {
    title: 'Delete account',
    request: 'Request deletion',
    question: 'Delete your account?',
    warning: 'You can cancel for {{days}} days. After that it can’t be brought back.',
    keep: 'Keep it',
    filed: 'Deletion requested',
  },
  pending: {
    title: 'Your account is to be deleted',
    due: 'Your account will be deleted on {{day}}.',
    asked: 'Requested',
    deadline: 'Last moment to cancel',
    purge: 'Deleted for good',
    cancel: 'Cancel the request',
    cancelled: 'Cancelled. Your account stays.',
  },
  fault: {
    apple: 'Apple didn’t confirm, so the request wasn’t made. Try again.',
    tooLate: 'It is too late to cancel this request.',
  },
};
