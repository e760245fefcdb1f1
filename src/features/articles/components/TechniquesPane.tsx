import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipRow, PagedList, useCropOptions } from '@/components/ui';
import { useOptionalMember } from '@/features/session';
import { useFormat } from '@/i18n';

import { useTechniques } from '../hooks/useHeadlines';

import { NoArticles } from './NoArticles';
import { renderTeaser } from './TeaserRow';

import type { CropId } from '@duocmua/domain/crops';
import type { ReactElement } from 'react';

export function TechniquesPane(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [crop, setCrop] = useState<CropId | null>(null);
  const crops = useCropOptions(useOptionalMember()?.crops);
  return (
    <PagedList
      state={useTechniques(crop)}
      renderRow={renderTeaser}
      sectionOf={row => format.crop(row.crop ?? 'other')}
      divided
      header={
        <ChipRow<CropId>
          label={t('common.crop')}
          options={crops}
          value={crop}
          onChange={setCrop}
          bleed
        />
      }
      empty={<NoArticles kind="technique" />}
    />
  );
}
