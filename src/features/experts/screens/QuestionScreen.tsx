import { asOf } from '@duocmua/domain/experts';
import { useTranslation } from 'react-i18next';

import { Loaded, RefreshButton } from '@/components/ui';
import { StackHeader } from '@/features/shell';
import { useNow } from '@/hooks/useNow';

import { Conversation } from '../components/Conversation';
import { useConversation } from '../hooks/useConversation';

import type { ScreenProps } from '@/types/routes';
import type { ReactElement } from 'react';

export function QuestionScreen({ route }: ScreenProps<'Question'>): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const { question, followUps } = useConversation(route.params.questionId);
  return (
    <>
      <StackHeader
        title={t('experts.question')}
        actions={<RefreshButton state={followUps} />}
      />
      <Loaded state={question} quiet>
        {stored => (
          <Conversation
            key={stored.id}
            question={asOf(stored, now)}
            followUps={followUps}
          />
        )}
      </Loaded>
    </>
  );
}
