import { formatQuote, isStale, pricePerKg } from '@duocmua/domain/prices';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';

import { Pill, Row, Tappable, Text } from '@/components/ui';
import { useAppNavigation } from '@/features/shell';
import { joinFacts, useFormat, useLanguage } from '@/i18n';

import { useSeriesText } from '../hooks/useSeriesText';
import { today } from '../services/today';

import { Change } from './Change';
import { PriceLine } from './PriceLine';
import { rowStyles } from './rowStyles';

import type { PriceRow } from '@duocmua/domain/prices';
import type { ReactElement } from 'react';

type Props = {
  row: PriceRow;
  /** For Home: two lines, with the change in percent. */
  brief?: boolean;
};

export function BoardRow({ row, brief }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const language = useLanguage();
  const navigation = useAppNavigation();
  const stale = isStale(row, today());
  const day = format.day(row.recordedOn);
  const perKg = pricePerKg(row.price, row.unit);
  const range = row.low === null ? null : formatQuote(row, language);
  const aside = perKg === null ? range : `${format.money(perKg)}/kg`;
  const { name, unit } = useSeriesText(row);

  return (
    <Tappable
      style={rowStyles.row}
      onPress={() => navigation.navigate('PriceHistory', { seriesId: row.id })}
    >
      <PriceLine label={name} price={row.price} muted={stale} />
      <Row top>
        <Text variant="small" color="inkSoft" fill>
          {joinFacts(unit, brief ? day : aside)}
        </Text>
        <Change row={row} shows={brief ? 'percent' : 'amount'} muted={stale} />
      </Row>
      {!brief && (
        <Row>
          {stale && <Pill tone="amber" icon={Clock} label={t('prices.stale')} />}
          <Text variant="small" color="inkFaint" numberOfLines={1} fill>
            {`${day} · ${row.source}`}
          </Text>
        </Row>
      )}
    </Tappable>
  );
}
