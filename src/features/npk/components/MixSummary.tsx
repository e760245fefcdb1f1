import { clashesIn, isExact, isUnblendable } from '@duocmua/domain/npk';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui';

import { useMixWords } from '../hooks/useMixWords';

import type { Mix } from '@duocmua/domain/npk';
import type { ReactElement } from 'react';

/** A mix in two or three lines, never without its warnings. */
export function MixSummary({ mix }: { mix: Mix }): ReactElement {
  const { t } = useTranslation();
  const words = useMixWords();
  return (
    <>
      {!isExact(mix) && (
        <Text variant="smallStrong" color="amber">
          {t('npk.offTarget')}
        </Text>
      )}
      {clashesIn(mix).some(isUnblendable) && (
        <Text variant="smallStrong" color="red">
          {t('npk.spreadApart')}
        </Text>
      )}
      <Text variant="small" color="inkSoft" numberOfLines={3}>
        {words.recipe(mix)}
      </Text>
    </>
  );
}
