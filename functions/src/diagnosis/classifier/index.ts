import { readCard } from './card';
import { loadNetwork } from './network';
import { renderView } from './pixels';
import { findFlaw, QUALITY_VIEW } from './quality';
import { reachVerdict } from './verdict';

import type { Classification, Classifier } from './types';

export type { Classification, Classifier, RankedLabel } from './types';

/** Loads nothing until its first photo, so functions that don't diagnose pay nothing for it. */
export function createClassifier(modelDir: string): Classifier {
  const getCard = lazily(() => readCard(modelDir));
  const getNetwork = lazily(() => loadNetwork(modelDir));

  async function classify(photo: Buffer, cropId: string): Promise<Classification> {
    const card = await getCard();
    if (!Object.hasOwn(card.crops, cropId)) {
      return { outcome: 'unsure', reason: 'cropNotCovered', ranked: [] };
    }
    const crop = card.crops[cropId];
    const { default: sharp } = await import('sharp');
    const [sample, ...views] = await Promise.all(
      [QUALITY_VIEW, ...crop.views].map(view => renderView(sharp(photo), view)),
    );
    const network = await getNetwork();
    const verdict = reachVerdict(await network(views), crop, card.notAPlant);
    const flaw = findFlaw(sample);
    return flaw ? { ...verdict, outcome: 'unsure', reason: flaw } : verdict;
  }

  return { classify };
}

/** Loads once, and again after a failure. */
function lazily<T>(load: () => Promise<T>): () => Promise<T> {
  let loading: Promise<T> | undefined;
  return () =>
    (loading ??= load().catch((error: unknown) => {
      loading = undefined;
      throw error;
    }));
}
