import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, PlaceSheet, Row } from '@/components/ui';

import { useLocating } from '../hooks/useLocating';
import { pickPlace } from '../services/whereabouts';

import type { ForecastPlace } from '../hooks/useForecastPlace';
import type { ReactElement } from 'react';

/** The two ways to say where a forecast is for, one tap each. */
export function PlaceButtons({ place }: { place: ForecastPlace | null }): ReactElement {
  const { t } = useTranslation();
  const locating = useLocating();
  const [isPicking, setIsPicking] = useState(false);
  return (
    <>
      <Row>
        <Button
          label={t('weather.place.locate')}
          icon={LocateFixed}
          variant={place ? 'white' : 'filled'}
          busy={locating.isBusy}
          onPress={locating.run}
          small
          fill
        />
        <Button
          label={t('weather.place.pick')}
          icon={MapPin}
          variant={place ? 'white' : 'outlined'}
          onPress={() => setIsPicking(true)}
          small
          fill
        />
      </Row>
      <PlaceSheet
        open={isPicking}
        title={t('weather.place.pick')}
        value={place?.province ?? null}
        onChange={pickPlace}
        onClose={() => setIsPicking(false)}
      />
    </>
  );
}
