import { intervalRemark } from '@duocmua/domain/trace';
import Plus from 'lucide-react-native/icons/plus';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useTranslation } from 'react-i18next';

import { Button, Note, Page, Row, Text } from '@/components/ui';
import { useAppNavigation } from '@/features/shell';

import { useTraceWords } from '../hooks/useTraceWords';

import { BatchSummary } from './BatchSummary';
import { Corrections } from './Corrections';
import { EventLog } from './EventLog';

import type { LoadStatus } from '@/types/loading';
import type { Trace } from '@duocmua/domain/trace';
import type { ReactElement } from 'react';

type Props = { trace: Trace; isMine: boolean; status: LoadStatus };

export function BatchRecord({ trace, isMine, status }: Props): ReactElement {
  const { t } = useTranslation();
  const words = useTraceWords();
  const navigation = useAppNavigation();
  const { code } = trace;
  const remark = intervalRemark(trace, words);
  const openEvent = (eventId?: string): void =>
    navigation.navigate('BatchEvent', { code, eventId });
  const footer = (
    <Row>
      <Button
        label={t('trace.qr.title')}
        icon={QrCode}
        variant="outlined"
        onPress={() => navigation.navigate('BatchQr', { code })}
      />
      <Button label={t('trace.addEvent')} icon={Plus} fill onPress={() => openEvent()} />
    </Row>
  );
  return (
    <Page refresh={status} footer={isMine ? footer : undefined}>
      {remark?.tone === 'red' && <Note {...remark} />}
      <BatchSummary trace={trace} />
      {remark && remark.tone !== 'red' && <Note {...remark} />}
      <EventLog trace={trace} onEdit={isMine ? openEvent : undefined} />
      <Corrections trace={trace} />
      <Text variant="small" color="inkSoft">
        {words.disclaimer}
      </Text>
    </Page>
  );
}
