import { summaryOf } from '@duocmua/domain/diagnosis';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Camera from 'lucide-react-native/icons/camera';
import { useTranslation } from 'react-i18next';

import { Button, Column, Page, Row, showToast } from '@/components/ui';
import { offerPhoto } from '@/features/experts';
import { useAppNavigation, useToastAction } from '@/features/shell';

import { saveResult } from '../services/diagnoses';

import { Matches } from './Matches';
import { NotSure } from './NotSure';

import type { Result } from '../services/sources';
import type { ReactElement } from 'react';

export function ResultPage(result: Result): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { diagnosis, photo } = result;
  const { id: diagnosisId, crop, doubt, discardAt } = diagnosis;
  const save = useToastAction(async () => {
    await saveResult(result);
    showToast(t('diagnosis.saved'));
  });
  const ask = useToastAction(async () => {
    await offerPhoto({ diagnosisId, photo, summary: summaryOf(diagnosis) });
    navigation.navigate('Ask', { diagnosisId });
  });

  return (
    <Page
      gap="md"
      footer={
        <Column gap="none">
          <Button label={t('diagnosis.askExpert')} onPress={() => ask.run()} />
          {discardAt !== null && (
            <Row gap="none">
              <Button
                icon={Bookmark}
                label={t('diagnosis.save')}
                variant="link"
                busy={save.isBusy}
                fill
                onPress={() => save.run()}
              />
              <Button
                icon={Camera}
                label={t('diagnosis.another')}
                variant="link"
                fill
                onPress={() => navigation.popTo('Diagnose')}
              />
            </Row>
          )}
        </Column>
      }
    >
      {doubt ? (
        <NotSure doubt={doubt} crop={crop} photo={photo} />
      ) : (
        <Matches {...result} />
      )}
    </Page>
  );
}
