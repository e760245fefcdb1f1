import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { newId } from '@/api';
import { showToast } from '@/components/ui';
import { useMemberId } from '@/features/session';
import { useAppNavigation, useToastAction } from '@/features/shell';

import { saveMix } from '../services/mixes';

import type { Action } from '@/api';
import type { Mix } from '@duocmua/domain/npk';

/** Saves a mix, or takes a guest to sign in. */
export function useSaveMix(): Action<[Mix]> {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isGuest = useMemberId() === null;
  // The id changes only with the mix, so saving one twice stores it once.
  const last = useRef({ id: '', content: '' });

  return useToastAction(async (mix: Mix) => {
    if (isGuest) {
      navigation.navigate('SignIn');
      return;
    }
    const content = JSON.stringify(mix);
    if (content !== last.current.content) {
      last.current = { id: newId(), content };
    }
    await saveMix(last.current.id, mix);
    showToast(t('npk.saved'));
  });
}
