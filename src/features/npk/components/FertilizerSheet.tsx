import { isBuiltIn } from '@duocmua/domain/npk';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Button,
  DecimalField,
  InputField,
  MoneyField,
  Row,
  Sheet,
} from '@/components/ui';

import { useFertilizerForm } from '../hooks/useFertilizerForm';
import { useMixWords } from '../hooks/useMixWords';

import { GradeFields } from './GradeFields';

import type { Fertilizer } from '@duocmua/domain/npk';
import type { ReactElement } from 'react';

type Props = {
  /** Left out for a new one. */
  edited?: Fertilizer;
  /** Null when the user deletes it. */
  onDone(next: Fertilizer | null): void;
  onClose(): void;
};

export function FertilizerSheet({ edited, onDone, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const words = useMixWords();
  const form = useFertilizerForm(edited);
  const { control } = form;
  const isOwn = !edited || !isBuiltIn(edited.name);
  const save = form.handleSubmit(({ grade, ...rest }) => onDone({ ...rest, ...grade }));

  return (
    <Sheet
      open
      title={edited ? words.name(edited.name) : t('npk.addFertilizer')}
      onClose={onClose}
      footer={
        <Row>
          {edited && isOwn && (
            <Button
              fill
              variant="dangerLink"
              label={t('common.delete')}
              onPress={() => onDone(null)}
            />
          )}
          <Button fill label={t('common.save')} onPress={() => save()} />
        </Row>
      }
    >
      {isOwn && (
        <InputField
          control={control}
          name="name"
          label={t('npk.fertilizerName')}
          placeholder={t('npk.nameExample')}
        />
      )}
      <FormProvider {...form}>
        <GradeFields />
      </FormProvider>
      <Row>
        <MoneyField
          fill
          control={control}
          name="bagPrice"
          label={t('npk.bagPrice')}
          hint={t('npk.priceHint')}
        />
        <DecimalField
          fill
          control={control}
          name="bagKg"
          label={t('npk.bagKg')}
          suffix="kg"
        />
      </Row>
    </Sheet>
  );
}
