import { findPlace } from '@duocmua/domain/places';
import { placeNear, roundPoint } from '@duocmua/domain/weather';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { onWake, useLocal, useViewer } from '@/api';
import { useDevice } from '@/device';
import { useOptionalMember } from '@/features/session';
import { useFormat } from '@/i18n';

import { followPosition, whereabouts } from '../services/whereabouts';

import type { Place, RegionCode } from '@duocmua/domain/places';
import type { Point } from '@duocmua/domain/weather';

export type ForecastPlace = {
  point: Point;
  name: string;
  /** Null where the place is the phone's position. */
  province: Place | null;
  /** Undefined abroad. */
  region: RegionCode | undefined;
};

function useFollowedPosition(): void {
  const { locator } = useDevice();
  const uid = useViewer(viewer => viewer.uid);
  useFocusEffect(
    useCallback(() => {
      followPosition(locator);
      return onWake(() => followPosition(locator));
      // eslint-disable-next-line react-hooks/exhaustive-deps -- Each user's position is kept apart.
    }, [locator, uid]),
  );
}

/** Undefined while it is looked up, and null for a guest who has yet to choose. */
export function useForecastPlace(): ForecastPlace | null | undefined {
  const { t } = useTranslation();
  const format = useFormat();
  const member = useOptionalMember();
  const known = useLocal(whereabouts);
  useFollowedPosition();

  if (!known) {
    return undefined;
  }
  const { position, picked } = known;
  if (position) {
    const near = placeNear(position);
    const name = near
      ? t('weather.place.near', { name: near.name })
      : t('weather.place.coordinates', position);
    return { point: position, name, province: null, region: near?.regionCode };
  }
  const chosen = picked ?? member;
  const province = chosen && findPlace(chosen);
  if (!province) {
    return null;
  }
  return {
    point: roundPoint(province),
    name: format.place(province),
    province,
    region: province.regionCode,
  };
}
