import { memo } from 'react';

import { MenuRow, RowGroup } from '@/components/ui';
import { useAppNavigation } from '@/features/shell';
import { useFormat, useLanguage } from '@/i18n';

import { KIND_ICONS } from './kindIcons';

import type { Pest } from '@duocmua/domain/pests';
import type { ReactElement } from 'react';

const firstSentence = (text: string): string => text.replace(/\. .*/s, '.');

const PestRow = memo(function Row({ pest }: { pest: Pest }): ReactElement {
  const language = useLanguage();
  const navigation = useAppNavigation();
  return (
    <MenuRow
      icon={KIND_ICONS[pest.kind]}
      label={pest.name[language]}
      detail={firstSentence(pest.symptoms[language])}
      onPress={() => navigation.navigate('Pest', { crop: pest.crop, label: pest.label })}
    />
  );
});

/** One card for each crop. */
export function PestsByCrop({ pests }: { pests: Pest[] }): ReactElement[] {
  const format = useFormat();
  return [...new Set(pests.map(pest => pest.crop))].map(crop => (
    <RowGroup key={crop} title={format.crop(crop)}>
      {pests
        .filter(pest => pest.crop === crop)
        .map(pest => (
          <PestRow key={pest.label} pest={pest} />
        ))}
    </RowGroup>
  ));
}
