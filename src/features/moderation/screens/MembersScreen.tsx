import { MEMBER_GROUPS } from '@duocmua/domain/moderation';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import UserRoundSearch from 'lucide-react-native/icons/user-round-search';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { putValue, useList } from '@/api';
import {
  Card,
  ChipGroup,
  Column,
  Guidance,
  Icon,
  PagedList,
  Row,
  SearchBar,
} from '@/components/ui';
import { StackHeader } from '@/features/shell';

import { MemberFace } from '../components/MemberFace';
import { foundMembers, groupMembers, memberCard } from '../services/members';

import type { ScreenProps } from '@/types/routes';
import type { MemberCard, MemberGroup } from '@duocmua/domain/moderation';
import type { ReactElement } from 'react';

export function MembersScreen({ navigation }: ScreenProps<'Members'>): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [group, setGroup] = useState<MemberGroup>('expert');
  const members = useList(
    text ? foundMembers : groupMembers,
    text ? { text } : { group },
  );

  const renderRow = useCallback(
    (member: MemberCard) => (
      <Card
        testID="member-row"
        onPress={() => {
          putValue(memberCard, member.id, member);
          navigation.navigate('Member', { userId: member.id });
        }}
      >
        <Row>
          <Column fill>
            <MemberFace member={member} />
          </Column>
          <Icon icon={ChevronRight} size="sm" color="outline" />
        </Row>
      </Card>
    ),
    [navigation],
  );

  return (
    <>
      <StackHeader title={t('moderation.members.title')} />
      <PagedList
        state={members}
        renderRow={renderRow}
        header={
          <>
            <SearchBar label={t('moderation.members.search')} onSearch={setText} />
            {!text && (
              <ChipGroup<MemberGroup>
                label={t('moderation.members.title')}
                options={MEMBER_GROUPS.map(value => ({
                  value,
                  label: t(`moderation.group.${value}`),
                }))}
                selected={[group]}
                onPress={setGroup}
              />
            )}
          </>
        }
        empty={
          <Guidance
            icon={UserRoundSearch}
            tone="grey"
            title={t(text ? 'moderation.members.noMatch' : 'moderation.members.empty')}
            text={t('moderation.members.howToFind')}
          />
        }
      />
    </>
  );
}
