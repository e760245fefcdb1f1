import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';

import { Guidance, Page } from '@/components/ui';
import { StackHeader, useAppNavigation, useOpenTab } from '@/features/shell';

import { FaultList } from './FaultList';
import { Review } from './Review';

import type { TablePublishing } from '../../hooks/useTablePublishing';
import type { ReactElement, ReactNode } from 'react';

type Props = { title: string; publishing: TablePublishing; children: ReactNode };

/** A screen that publishes many prices: its form, then the preview, then the result. */
export function PublishSteps({ title, publishing, children }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openTab = useOpenTab();
  const { step } = publishing;
  const isPreview = step.name === 'faults' || step.name === 'review';

  function seePrices(): void {
    openTab('Prices');
    if (navigation.getState().index > 0) {
      navigation.popToTop();
    }
  }

  return (
    <>
      <StackHeader title={isPreview ? t('prices.preview.title') : title} />
      {step.name === 'editing' && children}
      {step.name === 'faults' && (
        <FaultList faults={step.faults} onEdit={publishing.edit} />
      )}
      {step.name === 'review' && (
        <Review records={step.records} review={step.review} publishing={publishing} />
      )}
      {step.name === 'published' && (
        <Page>
          <Guidance
            icon={CircleCheck}
            title={t('prices.published', { count: step.count })}
            action={{ label: t('prices.seePrices'), onPress: seePrices }}
          />
        </Page>
      )}
    </>
  );
}
