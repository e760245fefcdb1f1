import Newspaper from 'lucide-react-native/icons/newspaper';
import Sprout from 'lucide-react-native/icons/sprout';
import { useTranslation } from 'react-i18next';

import { Guidance } from '@/components/ui';
import { useHasRole } from '@/features/session';
import { useAppNavigation } from '@/features/shell';

import type { Headline } from '@duocmua/domain/articles';
import type { ReactElement } from 'react';

type Props = { kind: Headline['kind']; compact?: boolean };

export function NoArticles({ kind, compact }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const write = {
    label: t('articles.editor.write'),
    onPress: () => navigation.navigate('NewArticle'),
  };
  return (
    <Guidance
      icon={kind === 'news' ? Newspaper : Sprout}
      title={t(`articles.empty.${kind}.title`)}
      text={t(`articles.empty.${kind}.text`)}
      action={useHasRole('editor') ? write : undefined}
      compact={compact}
    />
  );
}
