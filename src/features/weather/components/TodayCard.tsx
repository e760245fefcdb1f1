import { Card, Tappable } from '@/components/ui';
import { useAppNavigation } from '@/features/shell';

import { AdviceLines } from './AdviceLines';
import { CurrentSky } from './CurrentSky';
import { SourceLine } from './SourceLine';
import { WithOutlook } from './WithOutlook';

import type { Weather } from '../hooks/useWeather';
import type { ReactElement } from 'react';

/** The weather at a glance, which opens the whole forecast. */
export function TodayCard({ weather }: { weather: Weather }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <WithOutlook weather={weather}>
      {(outlook, place) => (
        <Card flush testID="today-weather">
          <Tappable onPress={() => navigation.navigate('Weather')}>
            <CurrentSky outlook={outlook} place={place} />
            <AdviceLines outlook={outlook} />
          </Tappable>
          <SourceLine outlook={outlook} />
        </Card>
      )}
    </WithOutlook>
  );
}
