import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Card, Column, Icon, Row, Tappable, Text } from '@/components/ui';
import { useLanguage } from '@/i18n';
import { space } from '@/theme';

import { LikelihoodPill } from './LikelihoodPill';
import { MatchDetails } from './MatchDetails';

import type { MatchProps } from './MatchDetails';
import type { ReactElement } from 'react';

/** A less likely match, folded until it is tapped. */
export function RunnerUp({ crop, match }: MatchProps): ReactElement {
  const language = useLanguage();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Card flush>
        <Tappable
          aria-expanded={isOpen}
          onPress={() => setIsOpen(!isOpen)}
          style={styles.face}
        >
          <Row>
            <Column gap="xs" fill>
              <Text variant="heading">{match.name[language]}</Text>
              <LikelihoodPill confidence={match.confidence} />
            </Column>
            <Icon icon={isOpen ? ChevronUp : ChevronDown} size="sm" color="outline" />
          </Row>
        </Tappable>
      </Card>
      {isOpen && <MatchDetails crop={crop} match={match} />}
    </>
  );
}

const styles = StyleSheet.create({ face: { padding: space.lg } });
