import { TEST_LOGINS } from '../../../dev/seed/profiles';
import { fromSnapshot } from '../../../functions/src/core/documents';

import { SAMPLE } from './samples';

import type { Viewer } from './table';
import type { Admin } from '../../../dev/admin';
import type { Member } from '@duocmua/domain/accounts';
import type { DocumentData } from 'firebase-admin/firestore';

export type Samples = {
  people: Record<Viewer, Member | null>;
  /** Puts the sample data's ids into a link of the screen table. */
  fill(link: string): string;
};

const SERIES = 'mekong_fertilizer_ureaCaMau_bag50';

export async function findSamples({ auth, db }: Admin): Promise<Samples> {
  const [farmer, expert, editor] = await Promise.all(
    [TEST_LOGINS.farmer, TEST_LOGINS.expert, TEST_LOGINS.editor].map(async login => {
      const { uid } = await auth.getUserByPhoneNumber(login.phone);
      return fromSnapshot<Member>(await db.doc(`users/${uid}`).get())!;
    }),
  );

  async function idOf(
    collection: string,
    [field, value]: [string, string],
    matches: (data: DocumentData) => boolean = () => true,
  ): Promise<string> {
    const { docs } = await db.collection(collection).where(field, '==', value).get();
    return docs.findLast(doc => matches(doc.data()))!.id;
  }

  const ids: Record<string, string> = {
    series: SERIES,
    article: 'nhan-coc-ban-lua',
    batch: 'ST25CANTH2',
    crop: 'rice',
    pest: 'blast',
    expert: expert.id,
    priceDay: (
      await idOf('prices', ['item', 'ureaCaMau'], row => row.regionCode === 'mekong')
    ).replace(`${SERIES}_`, ''),
    topic: await idOf('topics', ['authorId', farmer.id], row =>
      row.title.startsWith(SAMPLE.ownTopic),
    ),
    question: await idOf('questions', ['askerId', farmer.id], row =>
      row.text.startsWith(SAMPLE.question),
    ),
    claimed: await idOf(
      'questions',
      ['expertId', expert.id],
      row => row.state === 'claimed',
    ),
    diagnosis: await idOf('diagnoses', ['userId', farmer.id], row => !row.doubt),
    mix: await idOf('mixes', ['userId', farmer.id]),
    listing: await idOf('listings', ['sellerId', farmer.id], row =>
      row.title.startsWith(SAMPLE.listing),
    ),
    thread: await idOf('threads', ['buyerId', farmer.id]),
  };
  return {
    people: { guest: null, farmer, expert, editor },
    fill: link => link.replace(/:(\w+)/g, (_, name) => ids[name]),
  };
}
