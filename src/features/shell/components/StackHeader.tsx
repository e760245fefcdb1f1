import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { useTranslation } from 'react-i18next';

import { Header, IconButton } from '@/components/ui';

import { useAppNavigation } from '../hooks/useAppNavigation';

import type { ComponentProps, ReactElement } from 'react';

type Props = Omit<ComponentProps<typeof Header>, 'left'>;

export function StackHeader(header: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const back = (
    <IconButton
      icon={ArrowLeft}
      label={t('common.back')}
      onPress={() => navigation.goBack()}
    />
  );
  return <Header {...header} left={back} />;
}
