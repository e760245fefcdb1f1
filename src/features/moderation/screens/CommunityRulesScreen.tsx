import { writeRestriction } from '@duocmua/domain/accounts';
import { HOURLY_LIMITS, REPORTS_TO_HIDE } from '@duocmua/domain/moderation';
import Flag from 'lucide-react-native/icons/flag';
import Gauge from 'lucide-react-native/icons/gauge';
import { useTranslation } from 'react-i18next';

import { useViewer } from '@/api';
import { Card, Fact, MenuRow, Note, Page, RowGroup, Text } from '@/components/ui';
import { ContactRow, StackHeader } from '@/features/shell';
import { useFaultText } from '@/i18n';

import { REASON_ICONS } from '../components/reasonIcons';

import type { FloodKind } from '@duocmua/domain/moderation';
import type { ReactElement } from 'react';

const RULES = ['scam', 'harmful', 'abuse', 'spam'] as const;
const LIMITED = Object.keys(HOURLY_LIMITS) as FloodKind[];

export function CommunityRulesScreen(): ReactElement {
  const { t } = useTranslation();
  const faultText = useFaultText();
  const restriction = useViewer(
    ({ account }) => account && writeRestriction(account, Date.now()),
  );
  return (
    <>
      <StackHeader title={t('moderation.rules.title')} />
      <Page>
        {restriction ? <Note tone="amber" text={faultText(restriction)} /> : null}
        <RowGroup>
          {RULES.map(rule => (
            <MenuRow
              key={rule}
              icon={REASON_ICONS[rule]}
              label={t(`moderation.rules.${rule}.title`)}
              detail={t(`moderation.rules.${rule}.text`)}
            />
          ))}
        </RowGroup>
        <Card icon={Flag} title={t('moderation.rules.reporting')}>
          <Text>{t('moderation.rules.reportingText', { people: REPORTS_TO_HIDE })}</Text>
        </Card>
        <RowGroup title={t('moderation.rules.appeal')}>
          <ContactRow />
        </RowGroup>
        <Card icon={Gauge} title={t('moderation.rules.limits')}>
          {LIMITED.map(kind => (
            <Fact
              key={kind}
              label={t(`moderation.rules.limit.${kind}`)}
              value={String(HOURLY_LIMITS[kind])}
            />
          ))}
          <Text variant="small" color="inkSoft">
            {t('moderation.rules.limitsText')}
          </Text>
        </Card>
      </Page>
    </>
  );
}
