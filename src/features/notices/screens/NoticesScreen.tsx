import { dayOf } from '@duocmua/domain/dates';
import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useList } from '@/api';
import { Button, Guidance, Note, PagedList } from '@/components/ui';
import { useMember } from '@/features/session';
import { StackHeader, useToastAction } from '@/features/shell';
import { useFormat } from '@/i18n';

import { NoticeRow } from '../components/NoticeRow';
import { useOpenNotice } from '../hooks/useOpenNotice';
import { usePermissionOffer } from '../hooks/usePermissionOffer';
import { inbox, markNoticesRead } from '../services/inbox';

import type { ScreenProps } from '@/types/routes';
import type { Notice } from '@duocmua/domain/notices';
import type { ReactElement } from 'react';

export function NoticesScreen({ navigation }: ScreenProps<'Notices'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const list = useList(inbox, null);
  const open = useOpenNotice();
  const offer = usePermissionOffer();
  const canReadAll = useMember().unreadNotices > 0 && list.rows.length > 0;
  const readAll = useToastAction(() => markNoticesRead({ upTo: list.rows[0].createdAt }));

  const renderRow = useCallback(
    // The second tap of a double tap finds the inbox already covered.
    (notice: Notice) => (
      <NoticeRow notice={notice} onPress={() => navigation.isFocused() && open(notice)} />
    ),
    [navigation, open],
  );

  const note = offer && (
    <Note
      tone="blue"
      icon={BellRing}
      text={t('notices.permission.why')}
      action={offer.action}
    />
  );
  // Someone who said no still finds the offer, but below their notices.
  const [noteAbove, noteBelow] = offer?.wasRefused ? [null, note] : [note, null];
  const header = (noteAbove || canReadAll) && (
    <>
      {noteAbove}
      {canReadAll && (
        <Button
          small
          variant="outlined"
          icon={CheckCheck}
          label={t('notices.readAll')}
          busy={readAll.isBusy}
          onPress={() => readAll.run()}
        />
      )}
    </>
  );

  return (
    <>
      <StackHeader title={t('shell.notices')} />
      <PagedList
        divided
        state={list}
        header={header}
        footer={noteBelow}
        renderRow={renderRow}
        sectionOf={notice => format.day(dayOf(notice.createdAt))}
        empty={
          <Guidance
            icon={Bell}
            title={t('notices.empty')}
            text={t('notices.emptyText')}
          />
        }
      />
    </>
  );
}
