import Inbox from 'lucide-react-native/icons/inbox';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useList } from '@/api';
import { Guidance, PagedList, RefreshButton, Tabs } from '@/components/ui';
import { useMember } from '@/features/session';
import { StackHeader } from '@/features/shell';

import { InboxRow } from '../components/InboxRow';
import { inbox, TRAYS } from '../services/inbox';

import type { Tray } from '../services/inbox';
import type { ScreenProps } from '@/types/routes';
import type { Question } from '@duocmua/domain/experts';
import type { ReactElement } from 'react';

const renderRow = (question: Question): ReactElement => <InboxRow question={question} />;

export function InboxScreen({ navigation }: ScreenProps<'Inbox'>): ReactElement {
  const { t } = useTranslation();
  const { crops } = useMember();
  const [tray, setTray] = useState<Tray>('open');
  const questions = useList(inbox, { tray, crops });
  return (
    <>
      <StackHeader
        title={t('experts.inbox.title')}
        actions={<RefreshButton state={questions} />}
      />
      <Tabs<Tray>
        options={TRAYS.map(value => ({
          value,
          label: t(`experts.inbox.${value}.label`),
        }))}
        value={tray}
        onChange={setTray}
      />
      <PagedList
        key={tray}
        state={questions}
        renderRow={renderRow}
        empty={
          <Guidance
            icon={Inbox}
            title={t(`experts.inbox.${tray}.none`)}
            text={t(`experts.inbox.${tray}.noneText`)}
            link={
              tray === 'open'
                ? {
                    label: t('experts.inbox.changeCrops'),
                    onPress: () => navigation.navigate('Profile'),
                  }
                : { label: t('experts.inbox.seeOpen'), onPress: () => setTray('open') }
            }
          />
        }
      />
    </>
  );
}
