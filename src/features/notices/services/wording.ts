import type { Notice } from '@duocmua/domain/notices';
import type { TFunction } from 'i18next';

// These concern the account itself, so they have no post to quote.
const EXPLAINED = [
  'expertGranted',
  'editorGranted',
  'banned',
  'unbanned',
  'paused',
] as const;

/** What a notice says, in the inbox and in the phone's notification alike. */
export function wordingOf(
  { kind, actorName, subject }: Notice,
  t: TFunction,
): { title: string; body: string } {
  const explained = EXPLAINED.find(one => one === kind);
  return {
    title: t(`notices.title.${kind}`, { name: actorName ?? t('common.formerMember') }),
    body: explained ? t(`notices.body.${explained}`, { until: subject }) : subject,
  };
}
