import EyeOff from 'lucide-react-native/icons/eye-off';
import { useTranslation } from 'react-i18next';

import { Guidance } from '@/components/ui';
import { useOpenTab } from '@/features/shell';

import type { ReactElement } from 'react';

export function Withdrawn(): ReactElement {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  return (
    <Guidance
      icon={EyeOff}
      tone="grey"
      title={t('articles.withdrawn.title')}
      text={t('articles.withdrawn.text')}
      action={{ label: t('articles.withdrawn.others'), onPress: () => openTab('News') }}
    />
  );
}
