import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Avatar, Column, Icon, Row, Tappable, Text } from '@/components/ui';
import { useOptionalMember } from '@/features/session';
import { useAppNavigation } from '@/features/shell';
import { useFormat } from '@/i18n';
import { colors, size, space } from '@/theme';

import { Logo } from '../Logo';

import type { ReactElement } from 'react';

/** Who is signed in, or for a guest the app's name. */
export function MenuHeader(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const { top } = useSafeAreaInsets();
  const format = useFormat();
  const member = useOptionalMember();
  return (
    <View style={[styles.bar, { paddingTop: top }]}>
      {member ? (
        <Tappable onPress={() => navigate('Profile')}>
          <Row gap="md" style={styles.content}>
            <Avatar name={member.displayName} url={member.avatarUrl} size="lg" />
            <Column gap="none" fill>
              <Text variant="title" color="onBrand" numberOfLines={2}>
                {member.displayName}
              </Text>
              <Text variant="small" color="onBrandSoft" numberOfLines={1}>
                {format.place(member)}
              </Text>
            </Column>
            <Icon icon={ChevronRight} size="sm" color="onBrandSoft" />
          </Row>
        </Tappable>
      ) : (
        <Row style={styles.content}>
          <Logo side={size.avatar.lg} />
          <Text heading variant="screenTitle" color="onBrand">
            {t('common.appName')}
          </Text>
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.brand },
  content: { padding: space.gutter },
});
