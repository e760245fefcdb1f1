import { costOf, inBags, kgDecimals, usedIn, USUAL_BAG_KG } from '@duocmua/domain/npk';
import Scale from 'lucide-react-native/icons/scale';
import { useTranslation } from 'react-i18next';

import { Card, Column, DetailLine, Divider, Row, Text } from '@/components/ui';
import { useFormat } from '@/i18n';

import { useFertilizers } from '../hooks/useFertilizers';
import { useMixWords } from '../hooks/useMixWords';

import type { Mix, Portion } from '@duocmua/domain/npk';
import type { ReactElement } from 'react';

function Amount({
  label,
  detail,
  value,
}: {
  label: string;
  detail?: string;
  value: string;
}): ReactElement {
  return (
    <Row top accessible>
      <Column gap="none" fill>
        <Text variant="bodyMedium">{label}</Text>
        <DetailLine text={detail} />
      </Column>
      <Text variant="title" color="brand">
        {value}
      </Text>
    </Row>
  );
}

export function AmountsCard({ mix }: { mix: Mix }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useMixWords();
  const fertilizers = useFertilizers();
  const cost = costOf(mix, fertilizers);

  function bagsOf({ name, kg }: Portion): string | undefined {
    const bagKg =
      fertilizers.find(fertilizer => fertilizer.name === name)?.bagKg ?? USUAL_BAG_KG;
    const { bags, looseKg } = inBags(kg, bagKg, kgDecimals(mix.totalKg));
    const loose = looseKg > 0 ? ` + ${words.kg(looseKg, mix)}` : '';
    return bags > 0
      ? t('npk.bags', { count: bags, kg: format.number(bagKg, 2) }) + loose
      : undefined;
  }

  return (
    <Card title={t('npk.amounts')} icon={Scale} testID="amounts">
      {usedIn(mix).map(portion => (
        <Amount
          key={portion.name}
          label={`${words.name(portion.name)} (${words.grade(portion)})`}
          detail={bagsOf(portion)}
          value={words.kg(portion.kg, mix)}
        />
      ))}
      <Amount label={t('npk.filler')} value={words.kg(mix.fillerKg, mix)} />
      {mix.fillerKg > 0 && (
        <Text variant="small" color="inkSoft">
          {t('npk.fillerIs')}
        </Text>
      )}
      <Divider />
      {cost === null ? (
        <Text variant="small" color="inkSoft">
          {t('npk.noCost')}
        </Text>
      ) : (
        <Amount
          label={t('npk.cost')}
          detail={`${format.money(cost / mix.totalKg)}/kg`}
          value={format.money(cost)}
        />
      )}
    </Card>
  );
}
