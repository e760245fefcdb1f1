import { fault } from '@duocmua/domain/faults';
import { useTranslation } from 'react-i18next';

import { FailureError } from '@/api';
import { showToast, useConfirm } from '@/components/ui';
import { useAppNavigation } from '@/features/shell';

import { publishPrices } from '../services/editing';

import { useConcernText } from './useConcernText';

import type { PriceRecord } from '@duocmua/domain/prices';

type PublishOne = { send(record: PriceRecord): Promise<void>; onSent(): void };

/** How a form sends one record, asking first about whatever the server finds unusual. */
export function usePublishOne(): PublishOne {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const concernText = useConcernText();
  const navigation = useAppNavigation();
  return {
    async send(record) {
      const concerns = await publishPrices([record], []);
      if (concerns.length === 0) {
        return;
      }
      const isSure = await confirm({
        title: t('prices.form.confirmTitle'),
        text: concerns.map(concernText).join('\n\n'),
        confirmLabel: t('prices.form.confirm'),
      });
      if (!isSure) {
        throw new FailureError('invalid', fault('prices.fault.unconfirmed'));
      }
      if ((await publishPrices([record], concerns)).length > 0) {
        throw new FailureError('invalid', fault('prices.fault.changedMeanwhile'));
      }
    },
    onSent() {
      showToast(t('prices.published', { count: 1 }));
      navigation.goBack();
    },
  };
}
