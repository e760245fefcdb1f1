import { idField } from '@duocmua/domain/validation';
import { useTranslation } from 'react-i18next';

import { Failed, Loaded, Page } from '@/components/ui';
import { StackHeader } from '@/features/shell';

import { ThreadPage } from '../components/ThreadPage';
import { useHistory } from '../hooks/useHistory';
import { useThread } from '../hooks/useThread';

import type { ScreenProps } from '@/types/routes';
import type { ReactElement } from 'react';

type Props = { threadId: string; header: ReactElement };

function ThreadReader({ threadId, header }: Props): ReactElement {
  const history = useHistory(threadId);
  const read = useThread(threadId);
  return read.data ? (
    <ThreadPage thread={read.data} history={history} />
  ) : (
    <>
      {header}
      <Loaded state={read}>{() => null}</Loaded>
    </>
  );
}

export function ThreadScreen({ route }: ScreenProps<'Thread'>): ReactElement {
  const { t } = useTranslation();
  const threadId = idField.safeParse(route.params.threadId).data;
  const header = <StackHeader title={t('chat.name')} />;
  return threadId ? (
    // Keyed, since a link can give this screen another thread.
    <ThreadReader key={threadId} threadId={threadId} header={header} />
  ) : (
    <>
      {header}
      <Page>
        <Failed failure={{ kind: 'notFound' }} />
      </Page>
    </>
  );
}
