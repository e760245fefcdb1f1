import { COVERED_CROPS } from '@duocmua/domain/pests';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipRow, Guidance, Page, SearchBar, SectionTitle } from '@/components/ui';
import { StackHeader } from '@/features/shell';
import { useIsFirstDraw } from '@/hooks/useIsFirstDraw';
import { useFormat, useLanguage } from '@/i18n';

import { PestsByCrop } from '../components/PestsByCrop';
import { searchPests } from '../services/searchPests';

import type { ScreenProps } from '@/types/routes';
import type { ReactElement } from 'react';

const IN_VIEW = 7;

export function PestGuideScreen({
  route,
  navigation,
}: ScreenProps<'PestGuide'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [text, setText] = useState('');
  const crop = COVERED_CROPS.find(each => each === route.params?.crop) ?? null;
  const { byName, bySymptom } = searchPests(text, crop, useLanguage());
  const isFirstDraw = useIsFirstDraw();
  return (
    <>
      <StackHeader title={t('pests.title')} />
      <Page gap="md">
        <SearchBar label={t('pests.search')} onSearch={setText} />
        <ChipRow
          bleed
          label={t('common.crop')}
          options={COVERED_CROPS.map(value => ({ value, label: format.crop(value) }))}
          value={crop}
          onChange={chosen => navigation.setParams({ crop: chosen ?? undefined })}
        />
        <PestsByCrop pests={isFirstDraw ? byName.slice(0, IN_VIEW) : byName} />
        {bySymptom.length > 0 && <SectionTitle title={t('pests.bySymptom')} />}
        <PestsByCrop pests={bySymptom} />
        {byName.length + bySymptom.length === 0 && (
          <Guidance
            icon={SearchX}
            title={t('pests.none')}
            text={t('pests.noneText')}
            link={{ label: t('experts.ask'), onPress: () => navigation.navigate('Ask') }}
          />
        )}
      </Page>
    </>
  );
}
