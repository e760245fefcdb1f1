import { dayOf, formatDay } from '@duocmua/domain/dates';
import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormat } from '@/i18n';
import { colors, radius, size, space } from '@/theme';

import { IconButton } from '../basics/IconButton';
import { Tappable } from '../basics/Tappable';
import { Text } from '../basics/Text';
import { Card } from '../cards/Card';
import { Row } from '../layout/Flex';

import { weeksOf } from './weeksOf';

import type { Day } from '@duocmua/domain/dates';
import type { ReactElement } from 'react';

export type DayLimits = { earliest?: Day; latest?: Day };

type Props = DayLimits & { value: Day | null; onChange(day: Day): void };

export function MonthCalendar({
  value,
  onChange,
  earliest,
  latest,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { dateLocale } = useFormat();
  const [today] = useState(() => dayOf(Date.now()));
  const [month, setMonth] = useState(() => parseISO(value ?? today));

  const dayCell = (day: Day): ReactElement => {
    const isBarred = day < (earliest ?? day) || day > (latest ?? day);
    const plain = isBarred ? 'lineStrong' : 'ink';
    return (
      <Tappable
        key={day}
        role="radio"
        aria-label={formatDay(day)}
        aria-checked={day === value}
        disabled={isBarred}
        onPress={() => onChange(day)}
        style={styles.cell}
      >
        <View
          style={[
            styles.disc,
            day === today && styles.today,
            day === value && styles.chosen,
          ]}
        >
          <Text variant="bodyMedium" color={day === value ? 'onBrand' : plain}>
            {Number(day.slice(-2))}
          </Text>
        </View>
      </Tappable>
    );
  };

  return (
    <Card flush style={styles.card}>
      <Row>
        <IconButton
          icon={ChevronLeft}
          label={t('ui.date.previousMonth')}
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <Text variant="heading" aria-live="polite" centered fill>
          {format(month, t('ui.date.monthPattern'), { locale: dateLocale })}
        </Text>
        <IconButton
          icon={ChevronRight}
          label={t('ui.date.nextMonth')}
          onPress={() => setMonth(addMonths(month, 1))}
        />
      </Row>
      <Row gap="none" aria-hidden>
        {t('ui.date.weekdays')
          .split(' ')
          .map(name => (
            <Text key={name} variant="smallMedium" color="inkFaint" centered fill>
              {name}
            </Text>
          ))}
      </Row>
      {weeksOf(format(month, 'yyyy-MM')).map((week, row) => (
        <Row key={row} gap="none">
          {week.map((day, column) =>
            day ? dayCell(day) : <View key={column} style={styles.cell} />,
          )}
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  // Seven thumb-sized days need a little more than the gutters of a 360 dp screen leave.
  card: { marginHorizontal: -space.xs, paddingVertical: space.xs },
  cell: {
    flex: 1,
    minWidth: 0,
    minHeight: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disc: {
    width: size.disc.md,
    height: size.disc.md,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  today: { borderWidth: 1, borderColor: colors.brand, backgroundColor: colors.brandPale },
  chosen: { backgroundColor: colors.brand },
});
