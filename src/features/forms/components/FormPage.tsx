import { StyleSheet } from 'react-native';

import { Button, Column, Page } from '@/components/ui';

import { RestoredNote } from './RestoredNote';
import { SendStatus } from './SendStatus';

import type { DraftStatus } from '../hooks/useDraftForm';
import type { ReactElement, ReactNode } from 'react';

type Props = { draft: DraftStatus; submitLabel: string; children: ReactNode };

/** The body of a screen built on `useDraftForm`: its fields above a pinned button. */
export function FormPage({ draft, submitLabel, children }: Props): ReactElement {
  return (
    <Page
      footer={
        <>
          <SendStatus draft={draft} />
          <Button label={submitLabel} busy={draft.isSending} onPress={draft.submit} />
        </>
      }
    >
      {draft.isRestored && !draft.isSending && <RestoredNote onDiscard={draft.discard} />}
      <Column gap="xl" style={draft.isSending && styles.locked}>
        {children}
      </Column>
    </Page>
  );
}

// An edit made while the form is on its way would be cleared with the draft.
const styles = StyleSheet.create({ locked: { pointerEvents: 'none' } });
