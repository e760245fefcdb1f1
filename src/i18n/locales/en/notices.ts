import type { English } from '../../types';

export const notices: English<'notices'> = {
  unread: 'Unread',
  readAll: 'Mark all as read',
  empty: 'Nothing new yet',
  emptyText:
    'When someone answers your topic or question, or sends you a message, it shows here.',
  permission: {
    why: 'Let your phone tell you about new answers and messages.',
    turnOn: 'Turn on notifications',
    inSettings: 'Allow notifications from Được Mùa in Settings.',
  },
  title: {
    reply: '{{name}} replied to your topic',
    answer: '{{name}} answered your question',
    followUp: '{{name}} wrote more about the question',
    questionUnanswered: 'Your question closed with no answer',
    message: '{{name}} sent you a message',
    listingExpiring: 'Your listing expires soon',
    postHidden: 'Your post was reported and is hidden for now',
    postRestored: 'Your post is showing again',
    articleTakenDown: 'An editor unpublished your article',
    postRemoved: 'Your post broke the rules and was removed',
    expertGranted: 'You are now an expert',
    expertRevoked: 'You are no longer an expert',
    editorGranted: 'You are now an editor',
    editorRevoked: 'You are no longer an editor',
    banned: 'Your account has been banned',
    unbanned: 'Your ban has been lifted',
    paused: 'Your account is paused for sending too much',
  },
  body: {
    expertGranted: 'You will see questions about the crops in your profile.',
    editorGranted: 'Editor tools are in the left menu.',
    banned: 'You can still read, but not post or send. Tap to see how to appeal.',
    unbanned: 'You can post and send messages again.',
    paused: 'You can send again after {{until}}. Your drafts are kept.',
  },
};
