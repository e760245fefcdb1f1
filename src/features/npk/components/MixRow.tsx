import { dayOf } from '@duocmua/domain/dates';
import { mixOf } from '@duocmua/domain/npk';
import Clock from 'lucide-react-native/icons/clock';
import FlaskConical from 'lucide-react-native/icons/flask-conical';

import { putRow } from '@/api';
import { Meta, RowCard } from '@/components/ui';
import { useAppNavigation } from '@/features/shell';
import { useFormat } from '@/i18n';

import { useMixWords } from '../hooks/useMixWords';
import { savedMix } from '../services/mixes';

import { MixSummary } from './MixSummary';

import type { SavedMix } from '@duocmua/domain/npk';
import type { ReactElement } from 'react';

export function MixRow({ saved }: { saved: SavedMix }): ReactElement {
  const navigation = useAppNavigation();
  const format = useFormat();
  const words = useMixWords();
  const mix = mixOf(saved);

  function open(): void {
    putRow(savedMix, saved);
    navigation.navigate('Mix', { mixId: saved.id });
  }

  return (
    <RowCard title={words.title(mix)} icon={FlaskConical} onPress={open}>
      <MixSummary mix={mix} />
      <Meta icon={Clock} text={format.day(dayOf(saved.createdAt))} />
    </RowCard>
  );
}
