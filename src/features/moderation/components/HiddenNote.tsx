import { toReportReason } from '@duocmua/domain/moderation';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useTranslation } from 'react-i18next';

import { Note } from '@/components/ui';
import { useAppNavigation } from '@/features/shell';

import type { ReactElement } from 'react';

/** Says why a post is hidden. Draws nothing for one that isn't. */
export function HiddenNote({ reason }: { reason: string | null }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  if (reason === null) {
    return null;
  }
  return (
    <Note
      tone="amber"
      icon={EyeOff}
      title={t('moderation.hidden.title')}
      text={t('moderation.hidden.text', {
        reason: t(`moderation.reason.${toReportReason(reason)}`),
      })}
      action={{
        label: t('moderation.rules.title'),
        onPress: () => navigation.navigate('CommunityRules'),
      }}
    />
  );
}
