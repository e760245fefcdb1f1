import { MOMENTS } from './moments';

import type { Scene } from './moments';
import type { Phone } from '../support/flows/phone';

export type State = {
  name: string;
  covers(scene: Scene): boolean;
  /** Before the app starts. */
  arrange?(phone: Phone): Promise<unknown>;
  /** Once each screen has been opened, and so has a saved copy. */
  afterVisits?(phone: Phone): Promise<unknown>;
  /** In place of the sample data's ids. */
  fill?(link: string): string;
};

// These read nothing from the server, so they have one state only.
const SELF_CONTAINED =
  /^(SignIn|Npk|Trace|Scan|Pest|PestGuide|About|Terms|PrivacyNotice|CommunityRules|Profile|EditProfile|MyData|Ask|Diagnose|EditorTools|PriceTable|NotFound|New[A-Z]\w+)$/;

const readsServer = (scene: Scene): boolean =>
  !MOMENTS.includes(scene) && !SELF_CONTAINED.test(scene.name);

/** Has the server answer as it would with nothing stored. */
async function emptyAnswers({ page }: Phone): Promise<void> {
  const readTime = new Date().toISOString();
  await page.route(/:runQuery|:batchGet|-(list|find)[A-Z]\w+$/, async route => {
    const request = route.request();
    const { documents, structuredQuery } = request.postDataJSON();
    const json =
      documents?.map((missing: string) => ({ missing, readTime })) ??
      (structuredQuery ? [{ readTime }] : { result: { rows: [], next: null } });
    await route.fulfill({ json });
  });
}

export const STATES: State[] = [
  { name: 'full', covers: () => true },
  {
    name: 'empty',
    covers: readsServer,
    arrange: emptyAnswers,
    fill: link => link.replace(/:\w+/g, 'UNKNWN2345'),
  },
  {
    name: 'error',
    covers: readsServer,
    arrange: phone => phone.spoilLink({ dropRequests: 1, only: /^(?!.*\/Listen\/)/ }),
  },
  { name: 'offline', covers: readsServer, afterVisits: phone => phone.goOffline() },
];
