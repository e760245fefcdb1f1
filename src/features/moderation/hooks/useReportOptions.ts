import { REPORT_REASONS } from '@duocmua/domain/moderation';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui';
import { useToastAction } from '@/features/shell';

import { REASON_ICONS } from '../components/reasonIcons';
import { sendReport } from '../services/reports';

import type { SheetOption } from '@/components/ui';
import type { ReportReason, ReportTarget } from '@duocmua/domain/moderation';

/** One option for each reason. Choosing it sends the report. */
export function useReportOptions(target: ReportTarget): {
  options: SheetOption[];
  isBusy: boolean;
} {
  const { t } = useTranslation();
  const { run, isBusy } = useToastAction(async (reason: ReportReason) => {
    await sendReport(target, reason);
    showToast(t('moderation.report.sent'));
  });
  const options = REPORT_REASONS.map(reason => ({
    label: t(`moderation.reason.${reason}`),
    icon: REASON_ICONS[reason],
    onPress: () => run(reason),
  }));
  return { options, isBusy };
}
