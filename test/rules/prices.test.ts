import { latestRow, pointOf, seriesOf } from '@duocmua/domain/prices';

import { priceRecord } from '../support/prices';
import { EVERYONE, setUpRules } from '../support/rules';

const rules = setUpRules();
const record = priceRecord(0, 10_500);
const history = { ...seriesOf(record), points: [pointOf(record)] };

// Not even an editor writes these directly, since the three must change together.
rules.table('priceBoards', {
  ownerRole: 'editor',
  doc: () => ({ rows: { urea: latestRow(history) } }),
  allow: { get: EVERYONE, list: EVERYONE },
});

rules.table('priceHistories', {
  ownerRole: 'editor',
  doc: () => history,
  allow: { get: EVERYONE },
});

rules.table('prices', { ownerRole: 'editor', doc: () => record, allow: {} });
