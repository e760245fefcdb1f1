import { useTranslation } from 'react-i18next';

import { BelowFold, Column, Note, RowGroup, SectionTitle } from '@/components/ui';

import { useAdvice } from '../hooks/useAdvice';
import { useDayName } from '../hooks/useDayName';

import { DayRow } from './DayRow';
import { SprayCard } from './SprayCard';

import type { Outlook } from '@duocmua/domain/weather';
import type { ReactElement } from 'react';

export function OutlookSections({ outlook }: { outlook: Outlook }): ReactElement {
  const { t } = useTranslation();
  const advice = useAdvice(outlook.advice);
  const dayName = useDayName(outlook.now);
  const { days } = outlook;
  return (
    <>
      <SectionTitle title={t('weather.advice.title')} />
      <Column gap="sm">
        {advice.map(each => (
          <Note key={each.title} {...each} />
        ))}
      </Column>
      <SectionTitle title={t('weather.spray.title')} />
      <BelowFold>
        <SprayCard outlook={outlook} />
        {days.length > 0 && (
          <>
            <SectionTitle title={t('weather.days', { count: days.length })} />
            <RowGroup>
              {days.map(day => (
                <DayRow key={day.day} {...day} name={dayName(day.day)} />
              ))}
            </RowGroup>
          </>
        )}
      </BelowFold>
    </>
  );
}
