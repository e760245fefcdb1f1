// Each entry may import only those before it, so features can form no cycle.
const FEATURES = [
  'session',
  'shell',
  'forms',
  'outbox',
  'photos',
  'search',
  'moderation',
  'notices',
  'account',
  'privacy',
  'pests',
  'experts',
  'diagnosis',
  'forum',
  'prices',
  'weather',
  'articles',
  'npk',
  'trace',
  'chat',
  'market',
  'home',
].map(name => `src/features/${name}`);

const LAYERS = [
  ['domain'],
  ['src/types', 'src/config', 'src/theme', 'src/i18n', 'src/device', 'src/hooks'],
  ['src/components'],
  ['src/api'],
  ['src/features'],
  ['src/navigation'],
  ['src/app'],
  ['deploy'],
];

const downward = (layers, message) =>
  layers
    .slice(0, -1)
    .map((target, index) => ({ target, from: layers.slice(index + 1).flat(), message }));

module.exports = [
  ...downward(LAYERS, 'Imports run downward.'),
  ...FEATURES.map((target, index) => ({
    target,
    from: 'src/features',
    except: [
      target,
      ...FEATURES.slice(0, index).map(feature => `${feature}/index.ts`),
    ].map(path => path.replace('src/features', '.')),
    message:
      'A feature imports only the index of one listed before it in eslint.layers.js.',
  })),
  { target: ['src', 'domain'], from: 'functions', message: 'Share it through domain/.' },
  { target: 'functions', from: ['src', 'deploy'], message: 'Share it through domain/.' },
  {
    target: ['src', 'domain', 'functions', 'deploy', 'index.js'],
    from: ['dev', 'test'],
    message: 'A release holds nothing from dev/ or test/.',
  },
];
