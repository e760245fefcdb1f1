import { FUNCTIONS_REGION } from '@duocmua/domain/calls';

import { LOOPBACK, PROJECT_ID } from '../../../dev/ports';
import { testPhoto } from '../photo';
import { ports } from '../stack';

import type { Phone } from './phone';
import type { RankedLabel } from '../../../functions/src/diagnosis/classifier';

/** Picks a photo for which the classifier names these problems. Other photos get the model. */
export async function choosePlant(phone: Phone, ranked: RankedLabel[]): Promise<void> {
  const response = await fetch(
    `http://${LOOPBACK}:${ports.functions}/${PROJECT_ID}/${FUNCTIONS_REGION}/fixDiagnosis`,
    {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ outcome: 'problem', reason: null, ranked }),
    },
  );
  await phone.choosePhotos(
    phone.page.getByRole('button', { name: phone.t('photos.choose') }),
    [await testPhoto(await response.json())],
  );
}
