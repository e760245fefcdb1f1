import { useDraftForm } from '@/features/forms';

import { profileDefaults, profileForm, saveProfile } from '../services/profile';

import type { ProfileInput, ProfileOutput } from '../services/profile';
import type { DraftForm } from '@/features/forms';
import type { Account } from '@duocmua/domain/accounts';

export function useProfileForm(
  account: Account,
  onSent: () => void = () => {},
): DraftForm<ProfileInput, ProfileOutput> {
  return useDraftForm({
    // Apart, so that a setup left unfinished on this phone never fills the editing form.
    name: account.termsAcceptedAt === null ? 'profileSetup' : 'profile',
    schema: profileForm,
    defaults: profileDefaults(account),
    isEdit: account.termsAcceptedAt !== null,
    send: (values, sending) => saveProfile(account, values, sending),
    onSent,
  });
}
