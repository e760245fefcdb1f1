import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, Column, Row, Text } from '@/components/ui';

import { useMix } from '../hooks/useMix';
import { useSaveMix } from '../hooks/useSaveMix';

import { MixSummary } from './MixSummary';

import type { MixForm } from '../hooks/useMixForm';
import type { ReactElement } from 'react';

/** Pinned, so the answer is in sight while the keyboard covers the rest. */
export function SaveBar({ form }: { form: MixForm }): ReactElement {
  const { t } = useTranslation();
  const mix = useMix(form);
  const { isValid } = useFormState({ control: form.control });
  const save = useSaveMix();
  return (
    <Row gap="md">
      <Column gap="none" fill>
        {mix ? (
          <MixSummary mix={mix} />
        ) : (
          <Text variant="small" color="inkSoft">
            {t('npk.incomplete')}
          </Text>
        )}
      </Column>
      <Button
        label={t('common.save')}
        aria-label={t('npk.save')}
        disabled={!mix || !isValid}
        busy={save.isBusy}
        onPress={() => mix && save.run(mix)}
      />
    </Row>
  );
}
