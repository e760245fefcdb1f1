import Inbox from 'lucide-react-native/icons/inbox';
import { useTranslation } from 'react-i18next';

import { useList } from '@/api';
import { IconDisc, MenuRow, RowGroup } from '@/components/ui';
import { useHasRole } from '@/features/session';
import { useAppNavigation } from '@/features/shell';

import { myQuestions } from '../services/sources';

import { MyQuestionList } from './MyQuestionList';

import type { ReactElement } from 'react';

/** The body of the Forum tab's Experts part. */
export function ExpertsPane(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isExpert = useHasRole('expert');
  const questions = useList(myQuestions, null);
  return (
    <MyQuestionList state={questions} title={t('experts.myQuestions')}>
      {isExpert && (
        <RowGroup>
          <MenuRow
            leading={<IconDisc icon={Inbox} tone="blue" />}
            label={t('experts.inbox.title')}
            detail={t('experts.inbox.detail')}
            onPress={() => navigation.navigate('Inbox')}
          />
        </RowGroup>
      )}
    </MyQuestionList>
  );
}
