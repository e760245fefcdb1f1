import { skyOf } from '@duocmua/domain/weather';
import MapPin from 'lucide-react-native/icons/map-pin';
import Navigation from 'lucide-react-native/icons/navigation';
import { useTranslation } from 'react-i18next';

import { Column, Icon, Row, Text } from '@/components/ui';
import { size } from '@/theme';

import { useReadingText } from '../hooks/useReadingText';

import { SkyPanel } from './SkyPanel';
import { SkyPicture } from './SkyPicture';

import type { ForecastPlace } from '../hooks/useForecastPlace';
import type { Outlook } from '@duocmua/domain/weather';
import type { ReactElement } from 'react';

type Props = { outlook: Outlook; place: ForecastPlace };

export function CurrentSky({ outlook, place }: Props): ReactElement {
  const { t } = useTranslation();
  const reading = useReadingText();
  const { temperature, code, isDay } = outlook.current;
  const [today] = outlook.days;
  const sky = skyOf(code);
  return (
    <SkyPanel>
      <Row>
        <Column gap="xxs" fill>
          <Row gap="xs">
            <Icon icon={place.province ? MapPin : Navigation} size="xs" color="onBrand" />
            <Text variant="heading" color="onBrand" fill>
              {place.name}
            </Text>
          </Row>
          <Row gap="md">
            <Text variant="display" color="onBrand">
              {reading('temperature', temperature)}
            </Text>
            <Column gap="none" fill>
              {sky && (
                <Text variant="bodyMedium" color="onBrand">
                  {t(`weather.sky.${sky}`)}
                </Text>
              )}
              {today && (
                <Text variant="small" color="onBrandSoft">
                  {`${reading('temperature', today.low)} – ${reading('temperature', today.high)}`}
                </Text>
              )}
            </Column>
          </Row>
        </Column>
        <SkyPicture code={code} isDay={isDay} size={size.thumbnail} onBrand />
      </Row>
    </SkyPanel>
  );
}
