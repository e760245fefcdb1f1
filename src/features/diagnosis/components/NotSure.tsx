import { useTranslation } from 'react-i18next';

import { Card, Note, Row, RowGroup, Text } from '@/components/ui';
import { GuideRow } from '@/features/pests';

import { PlantPhoto } from './PlantPhoto';
import { ShootingTips } from './ShootingTips';

import type { DraftPhoto } from '@/api';
import type { CropId } from '@duocmua/domain/crops';
import type { Doubt } from '@duocmua/domain/diagnosis';
import type { ReactElement } from 'react';

type Props = { doubt: Doubt; crop: CropId; photo: DraftPhoto };

export function NotSure({ doubt, crop, photo }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Card strip="blue">
        <Row gap="md">
          <PlantPhoto photo={photo} />
          <Text heading variant="screenTitle" fill>
            {t('diagnosis.notSure')}
          </Text>
        </Row>
        <Text>{t(`diagnosis.doubt.${doubt}.text`)}</Text>
      </Card>
      <RowGroup>
        <GuideRow crop={crop} />
      </RowGroup>
      {doubt !== 'cropNotCovered' && <ShootingTips />}
      <Note tone="amber" text={t('diagnosis.advisory')} />
    </>
  );
}
