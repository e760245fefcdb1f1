import { findPest } from '@duocmua/domain/pests';
import BookOpen from 'lucide-react-native/icons/book-open';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';
import { PestPart } from '@/features/pests';
import { useAppNavigation } from '@/features/shell';

import type { CropId } from '@duocmua/domain/crops';
import type { Match } from '@duocmua/domain/diagnosis';
import type { ReactElement } from 'react';

export type MatchProps = { crop: CropId; match: Match };

export function MatchDetails({ crop, match }: MatchProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { label, symptoms, treatment } = match;
  return (
    <>
      <PestPart part="symptoms" text={symptoms} />
      <PestPart part="treatment" text={treatment} />
      {findPest(crop, label) && (
        <Button
          icon={BookOpen}
          label={t('diagnosis.readMore')}
          variant="link"
          onPress={() => navigation.navigate('Pest', { crop, label })}
        />
      )}
    </>
  );
}
