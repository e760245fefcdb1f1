import { skyOf } from '@duocmua/domain/weather';
import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { colors, tones } from '@/theme';

import type { Reading, Sky } from '@duocmua/domain/weather';
import type { ReactElement } from 'react';

type Props = { code: Reading; isDay?: Reading; size: number; onBrand?: boolean };

const RAYS = 'M24 4v4M24 40v4M4 24h4M40 24h4M10 10l3 3M35 35l3 3M10 38l3-3M35 13l3-3';
const MOON = 'M27 8a16 16 0 1 0 13 23A14 14 0 0 1 27 8z';
const CLOUD = 'M13 33a8 8 0 0 1-.6-16 11 11 0 0 1 21.2-1.5A8.8 8.8 0 1 1 35 33z';
const BOLT = 'M26 26l-7 11h5l-2 9 9-13h-5l3-7z';

/** What each sky is drawn from, besides a cloud. `lines` are its rain or mist. */
const PARTS: Record<
  Exclude<Sky, 'clear'>,
  { light?: true; bolt?: true; lines?: string }
> = {
  partlyCloudy: { light: true },
  overcast: {},
  fog: { lines: 'M10 38h28M15 43h18' },
  drizzle: { lines: 'M16 38v1M24 41v1M32 38v1' },
  rain: { lines: 'M17 37l-2 6M25 37l-2 6M33 37l-2 6' },
  heavyRain: { lines: 'M14 37l-3 9M22 37l-3 9M30 37l-3 9M38 37l-3 9' },
  showers: { light: true, lines: 'M19 39l-2 5M29 39l-2 5' },
  ice: { lines: 'M17 38v6M14 41h6M31 38v6M28 41h6' },
  thunder: { bolt: true, lines: 'M14 37l-2 6M37 37l-2 6' },
};

export const SkyPicture = memo(function Picture({
  code,
  isDay,
  size,
  onBrand,
}: Props): ReactElement {
  const sky = skyOf(code);
  const parts = sky && sky !== 'clear' ? PARTS[sky] : null;
  const light =
    isDay === 0 ? (
      <Path d={MOON} fill={colors.sun} />
    ) : (
      <>
        <Circle cx={24} cy={24} r={11} fill={colors.sun} />
        <Path d={RAYS} stroke={colors.sun} strokeWidth={3} strokeLinecap="round" />
      </>
    );
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 48 48">
        {sky === 'clear' && light}
        {parts?.light && <G transform="translate(16 -1) scale(0.7)">{light}</G>}
        {parts && (
          <Path
            d={CLOUD}
            transform={parts.lines ? undefined : 'translate(-1 6)'}
            fill={onBrand ? colors.card : tones.blue.soft}
          />
        )}
        {parts?.lines && (
          <Path
            d={parts.lines}
            stroke={onBrand ? tones.blue.soft : tones.blue.solid}
            strokeWidth={2.5}
            strokeLinecap="round"
          />
        )}
        {parts?.bolt && <Path d={BOLT} fill={colors.sun} />}
      </Svg>
    </View>
  );
});
