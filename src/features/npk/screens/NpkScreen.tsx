import Bookmark from 'lucide-react-native/icons/bookmark';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { loadLocal } from '@/api';
import { IconButton } from '@/components/ui';
import { StackHeader } from '@/features/shell';

import { Calculator } from '../components/Calculator';
import { lastEntry, ownFertilizers } from '../services/workbench';

import type { ScreenProps } from '@/types/routes';
import type { MixEntry } from '@duocmua/domain/npk';
import type { ReactElement } from 'react';

export function NpkScreen({ navigation }: ScreenProps<'Npk'>): ReactElement {
  const { t } = useTranslation();
  const [entry, setEntry] = useState<MixEntry>();
  // Read once, since following it would redraw the whole screen at every key.
  useEffect(() => {
    Promise.all([loadLocal(lastEntry), loadLocal(ownFertilizers)]).then(([last]) =>
      setEntry(last),
    );
  }, []);
  return (
    <>
      <StackHeader
        title={t('npk.title')}
        actions={
          <IconButton
            icon={Bookmark}
            label={t('npk.myMixes')}
            onPress={() => navigation.navigate('MyMixes')}
          />
        }
      />
      {entry && <Calculator entry={entry} />}
    </>
  );
}
