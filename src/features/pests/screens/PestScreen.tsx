import { findPest } from '@duocmua/domain/pests';
import Sprout from 'lucide-react-native/icons/sprout';
import { useTranslation } from 'react-i18next';

import { Button, Failed, Note, Page, Pill, Row, Text } from '@/components/ui';
import { StackHeader } from '@/features/shell';
import { useFormat, useLanguage } from '@/i18n';

import { KIND_ICONS } from '../components/kindIcons';
import { PestPart } from '../components/PestPart';

import type { ScreenProps } from '@/types/routes';
import type { ReactElement } from 'react';

const PARTS = ['symptoms', 'lookAlikes', 'treatment', 'prevention'] as const;

export function PestScreen({ route, navigation }: ScreenProps<'Pest'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const language = useLanguage();
  const pest = findPest(route.params.crop, route.params.label);
  return (
    <>
      <StackHeader title={t('pests.title')} />
      {pest ? (
        <Page gap="md">
          <Text heading variant="headline">
            {pest.name[language]}
          </Text>
          <Row wrap>
            <Pill icon={Sprout} label={format.crop(pest.crop)} />
            <Pill icon={KIND_ICONS[pest.kind]} label={t(`pests.kind.${pest.kind}`)} />
          </Row>
          {pest.guideOnly && <Note tone="blue" text={t('pests.guideOnly')} />}
          {PARTS.map(part => (
            <PestPart key={part} part={part} text={pest[part]} />
          ))}
          <Note tone="amber" text={t('pests.advisory')} />
          <Button
            label={t('experts.ask')}
            variant="outlined"
            onPress={() => navigation.navigate('Ask')}
          />
        </Page>
      ) : (
        <Page>
          <Failed failure={{ kind: 'notFound' }} />
        </Page>
      )}
    </>
  );
}
