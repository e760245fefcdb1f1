import { addFromTemplate } from './page';

import type { ChooseEmail } from '../app/unsignedIdentity';

export const chooseEmail: ChooseEmail = provider =>
  new Promise(resolve => {
    const dialog = addFromTemplate<HTMLDialogElement>('account-chooser');
    dialog.querySelector('slot')!.textContent = provider;
    dialog.addEventListener('close', () => {
      resolve(
        dialog.returnValue === 'chosen' ? dialog.querySelector('input')!.value : null,
      );
      dialog.remove();
    });
    dialog.showModal();
  });
