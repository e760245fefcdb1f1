import { clashesIn, isExact, isUnblendable } from '@duocmua/domain/npk';
import { useTranslation } from 'react-i18next';

import { Note } from '@/components/ui';

import { useMixWords } from '../hooks/useMixWords';

import { AmountsCard } from './AmountsCard';
import { NutrientsCard } from './NutrientsCard';

import type { Mix } from '@duocmua/domain/npk';
import type { ReactElement } from 'react';

export function MixResult({ mix }: { mix: Mix }): ReactElement {
  const { t } = useTranslation();
  const words = useMixWords();
  const clashes = clashesIn(mix);
  return (
    <>
      {!isExact(mix) && (
        <Note tone="amber" title={t('npk.closest')} text={t('npk.closestWhy')} />
      )}
      {clashes.filter(isUnblendable).map(({ trouble, pair }) => {
        const [first, second] = pair.map(({ name }) => words.name(name));
        return (
          <Note
            key={`${first}+${second}`}
            tone="red"
            title={t('npk.dontBlend', { first, second })}
            text={t(`npk.trouble.${trouble}`)}
          />
        );
      })}
      <AmountsCard mix={mix} />
      <NutrientsCard mix={mix} />
      {!clashes.every(isUnblendable) && <Note text={t('npk.trouble.useAtOnce')} />}
    </>
  );
}
