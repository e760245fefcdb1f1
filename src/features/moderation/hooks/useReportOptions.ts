import { REPORT_REASONS } from '@duocmua/domain/moderation';
import CircleEllipsis from 'lucide-react-native/icons/circle-ellipsis';
import Megaphone from 'lucide-react-native/icons/megaphone';
import MessageSquareX from 'lucide-react-native/icons/message-square-x';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui';
import { useToastAction } from '@/features/shell';

import { sendReport } from '../services/reports';

import type { SheetOption } from '@/components/ui';
import type { ReportReason, ReportTarget } from '@duocmua/domain/moderation';

const ICONS = {
  scam: ShieldAlert,
  harmful: TriangleAlert,
  abuse: MessageSquareX,
  spam: Megaphone,
  other: CircleEllipsis,
};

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
    icon: ICONS[reason],
    onPress: () => run(reason),
  }));
  return { options, isBusy };
}
