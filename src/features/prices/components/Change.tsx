import { changeOf } from '@duocmua/domain/prices';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useTranslation } from 'react-i18next';

import { Icon, Row, Text } from '@/components/ui';
import { useFormat } from '@/i18n';

import type { PriceRow } from '@duocmua/domain/prices';
import type { ReactElement } from 'react';

type Props = {
  row: PriceRow;
  shows?: 'amount' | 'percent' | 'both';
  /** For an old price, whose change is no longer news. */
  muted?: boolean;
};

const LOOKS = {
  up: { icon: ArrowUp, color: 'brand' },
  down: { icon: ArrowDown, color: 'red' },
} as const;

/** The change from the record before, as a sign, an arrow and a colour. */
export function Change({ row, shows = 'amount', muted }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const change = changeOf(row);
  if (!change) {
    return (
      <Text role="img" aria-label={t('prices.change.none')} color="inkSoft">
        —
      </Text>
    );
  }
  if (change.amount === 0) {
    return (
      <Text variant="small" color="inkSoft">
        {t('prices.change.flat')}
      </Text>
    );
  }
  const direction = change.amount > 0 ? 'up' : 'down';
  const color = muted ? 'inkSoft' : LOOKS[direction].color;
  const amount = format.signed(change.amount);
  const percent = `${format.signed(change.percent, Math.abs(change.percent) < 0.1 ? 2 : 1)}%`;
  const spoken = t(`prices.change.${direction}`, {
    amount: format.money(Math.abs(change.amount)),
  });
  return (
    <Row gap="xxs" accessible role="img" aria-label={spoken}>
      <Icon icon={LOOKS[direction].icon} size="xs" color={color} />
      <Text variant="smallStrong" color={color}>
        {{ amount, percent, both: `${amount} (${percent})` }[shows]}
      </Text>
    </Row>
  );
}
