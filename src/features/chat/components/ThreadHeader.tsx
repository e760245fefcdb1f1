import { personOn } from '@duocmua/domain/chat';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Tag from 'lucide-react-native/icons/tag';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon, IconButton, OptionSheet, Tappable, Text } from '@/components/ui';
import { useBlockOption } from '@/features/moderation';
import { StackHeader, useAppNavigation } from '@/features/shell';
import { colors, space } from '@/theme';

import type { Side, Thread } from '@duocmua/domain/chat';
import type { ReactElement } from 'react';

type Props = { thread: Thread; other: Side };

/** Who the member is talking to, and about which listing. */
export function ThreadHeader({ thread, other }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [isMenuOpen, setMenuOpen] = useState(false);
  const person = personOn(thread, other);
  const { option, isBusy } = useBlockOption(person);
  const { listingId, listingTitle } = thread;

  return (
    <>
      <StackHeader
        title={person.name ?? t('common.formerMember')}
        subtitle={t(`chat.side.${other}`)}
        actions={
          option && (
            <IconButton
              icon={EllipsisVertical}
              label={t('common.more')}
              busy={isBusy}
              onPress={() => setMenuOpen(true)}
            />
          )
        }
      />
      <Tappable
        style={styles.listing}
        onPress={() => navigation.navigate('Listing', { listingId }, { pop: true })}
      >
        <Icon icon={Tag} size="sm" />
        <Text variant="smallMedium" numberOfLines={1} fill>
          {listingTitle}
        </Text>
        <Icon icon={ChevronRight} size="sm" color="outline" />
      </Tappable>
      <OptionSheet
        open={isMenuOpen}
        title={t('common.more')}
        options={option ? [option] : []}
        onClose={() => setMenuOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  listing: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.gutter,
    borderBottomWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
});
