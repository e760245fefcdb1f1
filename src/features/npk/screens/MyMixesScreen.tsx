import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { useList } from '@/api';
import { Guidance, InviteCard, PagedList } from '@/components/ui';
import { StackHeader } from '@/features/shell';

import { MixRow } from '../components/MixRow';
import { myMixes } from '../services/mixes';

import type { ScreenProps } from '@/types/routes';
import type { SavedMix } from '@duocmua/domain/npk';
import type { ReactElement } from 'react';

const renderRow = (saved: SavedMix): ReactElement => <MixRow saved={saved} />;

export function MyMixesScreen({ navigation }: ScreenProps<'MyMixes'>): ReactElement {
  const { t } = useTranslation();
  const mixes = useList(myMixes, null);
  return (
    <>
      <StackHeader title={t('npk.myMixes')} />
      <PagedList
        state={mixes}
        renderRow={renderRow}
        header={
          <InviteCard
            icon={Plus}
            title={t('npk.title')}
            onPress={() => navigation.navigate('Npk', undefined, { pop: true })}
          />
        }
        empty={
          <Guidance
            icon={FlaskConical}
            title={t('npk.noMixes')}
            text={t('npk.noMixesText')}
          />
        }
      />
    </>
  );
}
