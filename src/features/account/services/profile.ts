import { isMember, profileSchema, toProfile } from '@duocmua/domain/accounts';
import { fault } from '@duocmua/domain/faults';
import { z } from 'zod';

import { changeDoc, sentPhoto, serverTime } from '@/api';
import { draftPhotos } from '@/features/photos';
import { patchAccount } from '@/features/session';

import type { Sending } from '@/features/forms';
import type { Account } from '@duocmua/domain/accounts';
import type { Control } from 'react-hook-form';

export const profileForm = profileSchema.extend({
  avatar: draftPhotos,
  acceptsTerms: z.boolean().refine(Boolean, fault('account.fault.terms')),
});

export type ProfileInput = z.input<typeof profileForm>;
export type ProfileOutput = z.output<typeof profileForm>;
export type ProfileControl = Control<ProfileInput, unknown, ProfileOutput>;

export function profileDefaults(account: Account): Partial<ProfileInput> {
  if (!isMember(account)) {
    return { displayName: '', crops: [], avatar: [], acceptsTerms: false };
  }
  const { displayName, province, formerProvince, crops, avatarUrl } = account;
  return {
    displayName,
    place: { province, formerProvince },
    crops,
    avatar: avatarUrl ? [sentPhoto(avatarUrl)] : [],
    acceptsTerms: true,
  };
}

/** The first save also accepts the terms, which makes the account a member. */
export async function saveProfile(
  account: Account,
  values: ProfileOutput,
  { upload }: Sending,
): Promise<void> {
  const [avatarUrl = null] = await upload(values.avatar);
  const profile = toProfile(values, avatarUrl);
  await changeDoc(
    `users/${account.id}`,
    isMember(account) ? profile : { ...profile, termsAcceptedAt: serverTime() },
  );
  patchAccount(account.id, {
    ...profile,
    termsAcceptedAt: account.termsAcceptedAt ?? Date.now(),
  });
}
