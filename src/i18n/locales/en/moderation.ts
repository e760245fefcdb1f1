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
  blocked: {
    title: 'Blocked people',
    effect: 'You don’t see these people’s posts, and they can’t message you.',
    empty: 'You haven’t blocked anyone',
    emptyText: 'To block someone, tap the three dots on their post or listing.',
  },
  rules: {
    title: 'Community rules',
    scam: {
      title: 'Trade honestly',
      text: 'No fake goods, false prices or deposit scams.',
    },
    harmful: {
      title: 'Give safe advice',
      text: 'Don’t sell or recommend banned chemicals.',
    },
    abuse: {
      title: 'Respect each other',
      text: 'No insults, threats or obscene pictures.',
    },
    spam: {
      title: 'Post in the right place',
      text: 'Sell in the Market. Don’t post the same thing many times.',
    },
    reporting: 'When a post breaks the rules',
    reportingText:
      'Tap its three dots and choose Report. Once {{people}} people report a post, it is hidden until an editor restores or removes it. Its author may be banned.',
    appeal: 'To appeal or get help',
    limits: 'The most you can send in an hour',
    limit: {
      topics: 'Topics',
      replies: 'Replies',
      questions: 'Questions',
      followUps: 'Follow-ups',
      listings: 'Listings',
      messages: 'Messages',
      reports: 'Reports',
    },
    limitsText:
      'Past this, your account is paused for 1 to 2 hours. Your drafts are kept.',
  },
  queue: {
    title: 'Reported posts',
    hidden: 'Hidden',
    showing: 'Still showing',
    type: { topic: 'Forum topic', reply: 'Forum reply', listing: 'Market listing' },
    reason_one: '{{count}} person: {{reason}}',
    reason_other: '{{count}} people: {{reason}}',
    open: 'Open the post',
    restore: 'Restore',
    keep: 'Keep',
    remove: 'Remove',
    removeQuestion: 'Remove this post?',
    removeEffect: 'The post and its photos are deleted for good. Its author is told.',
    empty: 'No reports are waiting',
    emptyText: 'Reported topics, replies and listings wait here for your review.',
  },
  group: { expert: 'Expert', editor: 'Editor', banned: 'Banned' },
  members: {
    title: 'Members',
    search: 'Name, phone or code',
    empty: 'Nobody is in this group',
    noMatch: 'Nobody was found',
    howToFind:
      'Type a name (marks don’t matter), or a whole phone number or referral code.',
  },
  member: {
    title: 'Member',
    joined: 'Joined',
    paused: 'Paused until {{until}}',
    noHistory: 'Decisions about this member show here.',
  },
  change: {
    expertGranted: {
      label: 'Grant the expert role',
      confirm: 'Grant',
      effect:
        '{{name}} gets the expert badge, and can read and answer questions about the crops in their profile.',
    },
    expertRevoked: {
      label: 'Revoke the expert role',
      confirm: 'Revoke',
      effect:
        '{{name}} loses the badge and can no longer read questions. Their answers stay.',
    },
    banned: {
      label: 'Ban this account',
      confirm: 'Ban',
      effect:
        '{{name}} can still read, but can’t post or send messages until unbanned. Their posts stay.',
    },
    unbanned: {
      label: 'Unban this account',
      confirm: 'Unban',
      effect: '{{name}} can post and send messages again.',
    },
  },
  act: {
    postRestored: 'Post restored',
    postKept: 'Post kept',
    articleTakenDown: 'Article unpublished',
    postRemoved: 'Post removed',
    expertGranted: 'Expert role granted',
    expertRevoked: 'Expert role revoked',
    editorGranted: 'Editor role granted',
    editorRevoked: 'Editor role revoked',
    banned: 'Account banned',
    unbanned: 'Account unbanned',
  },
  audit: {
    title: 'Decision log',
    by: 'By {{name}} at {{time}}',
    operator: 'the operator',
    empty: 'No decisions yet',
    emptyText: 'Every review, change of role and ban is recorded here.',
  },
  fault: {
    blocksFull: 'You can block {{max}} people at most. Unblock someone first.',
    alreadyReviewed: 'Someone else has just reviewed this post, or it was deleted.',
    editorBan: 'An editor can’t be banned. The operator must revoke that role first.',
  },
};
