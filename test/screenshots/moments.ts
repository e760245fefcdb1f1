import { askForCode } from '../support/flows/account';
import { screenNamed } from '../support/screens';
import { button, marked, sample, tab, text } from '../support/screens/targets';
import { uniquePhone } from '../support/unique';

import type { Phone } from '../support/flows/phone';
import type { Screen, Target, Viewer } from '../support/screens';

export type Scene = Omit<Screen, 'as'> & {
  /** The last two are signing up, and one of them was invited. */
  as: Viewer | 'newcomer' | 'invited';
  /** What taps alone can't do. */
  act?(phone: Phone): Promise<void>;
  /** Undoes what the phone would remember. */
  undo?: Target;
};

/** `name` is the screen's own, a dash, and what the taps bring up on it. The last target is awaited. */
function moment(name: string, as: Scene['as'], ...targets: Target[]): Scene {
  const [from] = name.split('-');
  const { link } = screenNamed(from);
  return { name, as, link, from, taps: targets.slice(0, -1), shows: targets.at(-1)! };
}

const menu = button('shell.openMenu');
const sheet: Target = ({ page }) => page.getByRole('dialog').first();
const refused = text('forms.checkFields');

/** Panes, sheets, refused forms and other people's views, which have no route of their own. */
// prettier-ignore
export const MOMENTS: Scene[] = [
  moment('Home-guest', 'guest', text('weather.place.prompt')),
  moment('Home-guestMenu', 'guest', menu, text('account.menu.guest.title')),
  moment('Weather-guest', 'guest', text('weather.place.prompt')),
  moment('Weather-places', 'guest', button('weather.place.pick'), sheet),
  moment('Forum-guest', 'guest', text('shell.signInTitle')),
  moment('News-techniques', 'guest', tab('articles.kinds.technique'), marked('article-row')),
  moment('News-guestBookmarks', 'guest', tab('articles.bookmarks'), text('articles.empty.guest.title')),
  moment('Npk-fertilizer', 'guest', button('npk.addFertilizer'), sheet),
  moment('Batch-buyer', 'guest', marked('events')),
  { ...moment('SignIn-code', 'guest', text('account.code.title')), act: phone => askForCode(phone, uniquePhone()), undo: button('account.code.changeNumber') },
  moment('SignIn-referral', 'newcomer', text('account.referral.question')),
  moment('SignIn-setup', 'invited', text('account.setup.title')),
  { ...moment('Diagnose-crop', 'farmer', text('diagnosis.whichCrop')), act: phone => phone.choosePhotos(button('photos.choose')(phone)), undo: button('diagnosis.dropPhoto') },
  moment('DiagnosisHistory-uncovered', 'farmer', text('diagnosis.doubt.cropNotCovered.short'), text('diagnosis.notSure')),
  moment('Home-menu', 'farmer', menu, text('account.referrals.yourCode')),
  moment('Forum-experts', 'farmer', tab('forum.pane.experts'), marked('question')),
  moment('Forum-views', 'farmer', button('forum.view.newest'), sheet),
  moment('NewTopic-refused', 'farmer', button('forum.post'), refused),
  moment('NewListing-refused', 'farmer', button('market.submit'), refused),
  moment('DiagnosisHistory-unsure', 'farmer', text('diagnosis.doubt.lowConfidence.short'), text('diagnosis.notSure')),
  moment('MyData-confirm', 'farmer', button('privacy.deletion.request'), text('privacy.deletion.question')),
  moment('EditorTools-closed', 'farmer', text('shell.onlyFor.editor')),
  moment('Forum-expert', 'expert', tab('forum.pane.experts'), text('experts.inbox.title')),
  moment('Inbox-question', 'expert', sample('Xoài cát đang ra bông'), button('experts.claimQuestion.label')),
  moment('Question-expert', 'expert', marked('followUp')),
  moment('Listing-buyer', 'expert', button('market.contact')),
  moment('Topic-menu', 'expert', button('common.more'), sheet),
  moment('EditArticle-preview', 'editor', tab('articles.editor.preview'), screenNamed('Article').shows),
  moment('LastPriceSheet-preview', 'editor', button('prices.preview.title'), ({ page, t }) => page.getByRole('heading', { name: t('prices.preview.title') })),
];
