import { SAMPLE } from './samples';
import { button, field, marked, sample, tab, text } from './targets';

import type { Target } from './targets';

export const VIEWERS = ['guest', 'farmer', 'expert', 'editor'] as const;

export type Viewer = (typeof VIEWERS)[number];

export type Screen = {
  /** The route's name. */
  name: string;
  as: Viewer;
  /** Each `:name` stands for one of the sample data's ids. */
  link: string;
  /** The screen on which `taps` begin; null for Home, and where only a link leads. */
  from: string | null;
  taps: Target[];
  /** Appears once the screen's content has arrived. */
  shows: Target;
};

type Row = [link: string, way: [from: string | null, ...taps: Target[]], shows: Target];

const inMenu = (key: string): Row[1] => ['Home', button('shell.openMenu'), button(key)];
const inTabBar = (name: string): Row[1] => ['Home', tab(`shell.tabs.${name}`)];
const onHome = (name: string): Row[1] => ['Home', button(`home.shortcuts.${name}`)];
const inTools = (key: string): Row[1] => ['EditorTools', button(key)];

const blast = sample(/^(Đạo ôn \(cháy lá\)|Rice blast)$/);
const urea = sample(/^(Urê|Urea,) Cà Mau/);
const mix = sample(/^NPK \d+-\d+-\d+|^\d+-\d+-\d+/);
const articleText: Target = ({ page }) => page.frameLocator('iframe').locator('h1');

// prettier-ignore
const ROWS: Record<Viewer, Record<string, Row>> = {
  guest: {
    SignIn: ['/sign-in', inMenu('common.signIn'), field('account.signIn.phone')],
    Prices: ['/prices', inTabBar('Prices'), urea],
    PriceHistory: ['/prices/:series', ['Prices', urea], marked('highest')],
    News: ['/news', inTabBar('News'), sample(SAMPLE.article)],
    Article: ['/news/:article', ['News', sample(SAMPLE.article)], articleText],
    Npk: ['/npk', onHome('Npk'), marked('amounts')],
    Trace: ['/trace', onHome('Trace'), field('trace.code')],
    Scan: ['/trace/scan', ['Trace', button('trace.scan')], button('trace.scanner.type')],
    PestGuide: ['/pests', inMenu('pests.title'), blast],
    Pest: ['/pests/:crop/:pest', ['PestGuide', blast], text('pests.part.prevention')],
    NotFound: ['/*', [null], button('home.notFound.goHome')],
    About: ['/about', inMenu('legal.about'), text('legal.purpose')],
    Terms: ['/terms', inMenu('legal.terms'), text('legal.contact')],
    PrivacyNotice: ['/privacy', inMenu('legal.privacy'), text('legal.contact')],
    CommunityRules: ['/rules', inMenu('moderation.rules.title'), text('moderation.rules.reporting')],
  },
  farmer: {
    Home: ['/', [null], marked('today-weather')],
    Weather: ['/weather', ['Home', marked('today-weather')], marked('weather-now')],
    Notices: ['/notices', ['Home', button('shell.notices')], sample(SAMPLE.ownTopic)],
    Profile: ['/profile', inMenu('account.profile.title'), button('account.profile.edit')],
    EditProfile: ['/profile/edit', ['Profile', button('account.profile.edit')], field('account.profile.name')],
    Referrals: ['/referrals', inMenu('account.referrals.title'), sample(SAMPLE.referred)],
    MyData: ['/my-data', inMenu('privacy.title'), button('privacy.export.start')],
    Blocked: ['/blocked', inMenu('moderation.blocked.title'), text('moderation.blocked.empty')],
    Forum: ['/forum', inTabBar('Forum'), marked('topic-row')],
    NewTopic: ['/forum/new', ['Forum', button('forum.newTopic')], field('forum.title')],
    MyTopics: ['/forum/mine', inMenu('forum.view.mine'), marked('topic-row')],
    Topic: ['/topics/:topic', ['MyTopics', sample(SAMPLE.ownTopic)], marked('reply')],
    Ask: ['/ask', onHome('Ask'), field('experts.question')],
    MyQuestions: ['/questions', inMenu('experts.myQuestions'), marked('question')],
    Question: ['/questions/:question', ['MyQuestions', sample(SAMPLE.question)], marked('followUp')],
    Diagnose: ['/diagnose', onHome('Diagnose'), text('diagnosis.intro')],
    DiagnosisHistory: ['/diagnoses', inMenu('diagnosis.history.title'), blast],
    Diagnosis: ['/diagnoses/:diagnosis', ['DiagnosisHistory', blast], text('diagnosis.advisory')],
    MyMixes: ['/mixes', inMenu('npk.myMixes'), mix],
    Mix: ['/mixes/:mix', ['MyMixes', mix], marked('amounts')],
    MyBatches: ['/batches', inMenu('trace.myBatches'), marked('batch-row')],
    NewBatch: ['/batches/new', ['MyBatches', button('trace.newBatch')], text('trace.form.public')],
    Batch: ['/t/:batch', ['MyBatches', sample(SAMPLE.batch)], marked('events')],
    BatchQr: ['/t/:batch/qr', ['Batch', button('trace.qr.title')], button('trace.qr.print')],
    EditBatch: ['/t/:batch/edit', ['Batch', button('common.more'), button('trace.editBatch')], text('trace.form.public')],
    BatchEvent: ['/t/:batch/event', ['Batch', button('trace.addEvent')], text('trace.form.public')],
    Market: ['/market', inTabBar('Market'), marked('listing-row')],
    NewListing: ['/market/new', ['Market', button('market.post')], field('market.field.title')],
    MyListings: ['/market/mine', inMenu('market.mine'), marked('listing-row')],
    Listing: ['/listings/:listing', ['MyListings', sample(SAMPLE.listing)], sample(SAMPLE.listingText)],
    EditListing: ['/listings/:listing/edit', ['MyListings', button('common.more'), button('market.edit')], field('market.field.title')],
    Chats: ['/chats', ['Market', button('chat.name')], marked('thread-row')],
    Thread: ['/chats/:thread', ['Chats', marked('thread-row')], marked('message')],
  },
  expert: {
    Inbox: ['/inbox', inMenu('experts.inbox.title'), marked('question')],
    Answer: ['/questions/:claimed/answer', ['Inbox', tab('experts.inbox.mine.label'), marked('question'), button('experts.answer.write')], field('experts.answer.label')],
  },
  editor: {
    EditorTools: ['/editor', inMenu('shell.editorTools'), button('moderation.audit.title')],
    NewArticle: ['/editor/write', inTools('articles.editor.write'), field('articles.editor.title')],
    MyArticles: ['/editor/articles', inTools('articles.editor.mine'), marked('own-article')],
    EditArticle: ['/editor/articles/:article', ['MyArticles', sample(SAMPLE.article)], field('articles.editor.title')],
    PriceTable: ['/editor/prices', inTools('prices.table.title'), field('prices.table.label')],
    LastPriceSheet: ['/editor/prices/last', inTools('prices.sheet.open'), sample(/^(Urê|Urea)/)],
    NewPrice: ['/editor/prices/new', inTools('prices.form.title'), field('prices.column.item')],
    CorrectPrice: ['/editor/prices/:series/:priceDay', ['PriceHistory', button('prices.history.recordActions', { day: '' }), button('prices.form.correctTitle')], text('prices.form.correctHint')],
    ReportQueue: ['/editor/reports', inTools('moderation.queue.title'), marked('reported-post')],
    Members: ['/editor/members', inTools('moderation.members.title'), marked('member-row')],
    Member: ['/editor/members/:expert', ['Members', marked('member-row')], text('moderation.member.joined')],
    AuditLog: ['/editor/log', inTools('moderation.audit.title'), sample(/(Bởi|By) .* \d\d:\d\d/)],
  },
};

/** Every route. A unit test fails when one is missing. */
export const SCREEN_TABLE: Screen[] = VIEWERS.flatMap(as =>
  Object.entries(ROWS[as]).map(([name, [link, [from, ...taps], shows]]) => ({
    name,
    as,
    link,
    from,
    taps,
    shows,
  })),
);

export const screenNamed = (name: string): Screen =>
  SCREEN_TABLE.find(screen => screen.name === name)!;

export const tapsFromHome = ({ from, taps }: Screen): Target[] =>
  from ? [...tapsFromHome(screenNamed(from)), ...taps] : taps;
