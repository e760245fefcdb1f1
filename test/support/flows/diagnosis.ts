import { functionAddress } from '../../../dev/run/functionsClient';
import { testPhoto } from '../photo';
import { layout } from '../stack';

import type { Phone } from './phone';
import type { RankedLabel } from '../../../functions/src/diagnosis/classifier';

/** Picks a photo for which the classifier names these problems. Other photos get the model. */
export async function choosePlant(phone: Phone, ranked: RankedLabel[]): Promise<void> {
  const response = await fetch(functionAddress(layout, 'fixDiagnosis'), {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ outcome: 'problem', reason: null, ranked }),
  });
  await phone.choosePhotos(
    phone.page.getByRole('button', { name: phone.t('photos.choose') }),
    [await testPhoto(await response.json())],
  );
}
