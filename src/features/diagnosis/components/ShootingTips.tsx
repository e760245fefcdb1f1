import Focus from 'lucide-react-native/icons/focus';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';
import { useTranslation } from 'react-i18next';

import { IconTile, TileRow } from '@/components/ui';

import type { ReactElement } from 'react';

export function ShootingTips(): ReactElement {
  const { t } = useTranslation();
  return (
    <TileRow>
      <IconTile icon={Focus} label={t('diagnosis.tips.close')} />
      <IconTile icon={Sun} label={t('diagnosis.tips.light')} />
      <IconTile icon={Smartphone} label={t('diagnosis.tips.steady')} />
    </TileRow>
  );
}
