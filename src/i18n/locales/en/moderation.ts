import type { English } from '../../types';

export const moderation: English<'moderation'> = {
  reason: {
    scam: 'Scam or fake goods',
    harmful: 'Banned product or harmful advice',
    abuse: 'Insulting or obscene',
    spam: 'Spam or repeated posts',
    other: 'Otherwise unsuitable',
  },
  report: {
    topic: 'Report this topic',
    reply: 'Report this reply',
    listing: 'Report this listing',
    why: 'What is wrong with it?',
    sent: 'Report received. The author isn’t told who sent it.',
  },
  hidden: {
    title: 'Hidden until it is reviewed',
    text: 'Several people reported this as “{{reason}}”. Meanwhile only its author and the editors can see it.',
  },
  block: {
    action: 'Block this person',
    question: 'Block {{name}}?',
    effect:
      'You won’t see their posts or listings, and they can’t message you. They get no notice of it.',
    confirm: 'Block',
    done: 'Blocked {{name}}',
    undo: 'Unblock',
    undone: 'Unblocked {{name}}',
    covered: 'You are blocking {{name}}',
    coveredText: 'Unblock them to see what they post.',
  },
  rules: { title: 'Community rules' },
  fault: { blocksFull: 'You can block {{max}} people at most. Unblock someone first.' },
};
