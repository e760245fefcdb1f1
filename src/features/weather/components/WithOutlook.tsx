import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';

import { Guidance, Loaded } from '@/components/ui';

import { PlacePrompt } from './PlacePrompt';

import type { ForecastPlace } from '../hooks/useForecastPlace';
import type { Weather } from '../hooks/useWeather';
import type { Outlook } from '@duocmua/domain/weather';
import type { ReactElement, ReactNode } from 'react';

type Props = {
  weather: Weather;
  children(outlook: Outlook, place: ForecastPlace): ReactNode;
};

const SKELETON = { height: 220 };

/** Every state in which there is no forecast to draw. */
export function WithOutlook({ weather, children }: Props): ReactElement {
  const { t } = useTranslation();
  const { place, refresh } = weather;
  if (place === null) {
    return <PlacePrompt />;
  }
  const runOut = (
    <Guidance
      compact
      icon={CloudOff}
      tone="grey"
      title={t('weather.none')}
      text={t('weather.runOut')}
      action={{ label: t('common.retry'), onPress: refresh }}
    />
  );
  return (
    <Loaded
      state={weather}
      compact
      quiet
      skeleton={SKELETON}
      failureTitle={t('weather.none')}
      missing={runOut}
    >
      {outlook => place && children(outlook, place)}
    </Loaded>
  );
}
