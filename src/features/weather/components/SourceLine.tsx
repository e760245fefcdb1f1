import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';

import { Row, Tappable, Text } from '@/components/ui';
import { useToastAction } from '@/features/shell';
import { useFormat } from '@/i18n';
import { space } from '@/theme';

import type { Outlook } from '@duocmua/domain/weather';
import type { ReactElement } from 'react';

const CREDIT_URL = 'https://open-meteo.com/';

/** A forecast's age, and the link that its licence (CC BY 4.0) asks for wherever it shows. */
export function SourceLine({ outlook }: { outlook: Outlook }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const opening = useToastAction(() => Linking.openURL(CREDIT_URL));
  const { isOld, fetchedAt, now } = outlook;
  return (
    <Row style={styles.line}>
      <Text
        variant={isOld ? 'captionStrong' : 'caption'}
        color={isOld ? 'amber' : 'inkSoft'}
        fill
        style={styles.age}
      >
        {t('ui.updated', { age: format.age(fetchedAt, now) })}
      </Text>
      <Tappable role="link" onPress={opening.run} style={styles.link}>
        <Text variant="caption" color="inkSoft" style={styles.underlined}>
          {t('weather.credit')}
        </Text>
      </Tappable>
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { paddingHorizontal: space.lg },
  age: { paddingVertical: space.sm },
  link: { justifyContent: 'center' },
  underlined: { textDecorationLine: 'underline' },
});
