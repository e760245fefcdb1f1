import Unlinked from 'lucide-react-native/icons/link-2-off';
import PackageX from 'lucide-react-native/icons/package-x';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';

import { Failed, Guidance, Loaded, Page } from '@/components/ui';
import { useAppNavigation } from '@/features/shell';

import { useTraceWords } from '../hooks/useTraceWords';

import type { ReadState } from '@/types/loading';
import type { Lookup, Trace } from '@duocmua/domain/trace';
import type { ReactElement, ReactNode } from 'react';

type Props = {
  state: ReadState<Lookup>;
  ownerOnly?: boolean;
  children(trace: Trace, isMine: boolean): ReactNode;
};

const ICONS = { unknown: SearchX, withdrawn: PackageX, brokenLink: Unlinked };

/** Draws the batch that a code names, or says why there is none. */
export function FoundBatch({ state, ownerOnly, children }: Props): ReactElement {
  const { t } = useTranslation();
  const words = useTraceWords();
  const navigation = useAppNavigation();

  function draw(lookup: Lookup): ReactNode {
    if (lookup.status === 'found' && (lookup.isMine || !ownerOnly)) {
      return children(lookup.trace, lookup.isMine);
    }
    return (
      <Page>
        {lookup.status === 'found' ? (
          <Failed failure={{ kind: 'denied' }} />
        ) : (
          <Guidance
            {...words.missing[lookup.status]}
            icon={ICONS[lookup.status]}
            tone="amber"
            action={{
              label: t('trace.otherCode'),
              onPress: () => navigation.popTo('Trace'),
            }}
          />
        )}
      </Page>
    );
  }

  return <Loaded state={state}>{draw}</Loaded>;
}
