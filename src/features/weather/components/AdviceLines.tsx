import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, Icon, Row, Text } from '@/components/ui';
import { space } from '@/theme';

import { useAdvice } from '../hooks/useAdvice';
import { useSpraying } from '../hooks/useSpraying';

import type { Outlook } from '@duocmua/domain/weather';
import type { ReactElement } from 'react';

/** Today's advice and the next hours to spray, a line each. */
export function AdviceLines({ outlook }: { outlook: Outlook }): ReactElement {
  const { t } = useTranslation();
  const advice = useAdvice(outlook.advice);
  const [next] = useSpraying(outlook).windows;
  return (
    <Row gap="xxs" style={styles.lines}>
      <Column gap="sm" fill>
        {advice.map(({ icon, tone, title }) => (
          <Row key={title}>
            <Icon icon={icon} size="sm" color={tone} />
            <Text variant="heading" color={tone} fill>
              {title}
            </Text>
          </Row>
        ))}
        <Row>
          <Icon icon={Clock} size="sm" color="inkSoft" />
          <Text variant="smallMedium" fill>
            {next ? t('weather.spray.next', next) : t('weather.spray.none')}
          </Text>
        </Row>
      </Column>
      <Icon icon={ChevronRight} size="sm" color="outline" />
    </Row>
  );
}

const styles = StyleSheet.create({
  lines: { paddingTop: space.md, paddingLeft: space.lg, paddingRight: space.sm },
});
