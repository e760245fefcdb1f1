import { parseBatchCode } from '@duocmua/domain/trace';
import { parsedField } from '@duocmua/domain/validation';
import { zodResolver } from '@hookform/resolvers/zod';
import Search from 'lucide-react-native/icons/search';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { z } from 'zod';

import { Button, Card, InputField } from '@/components/ui';
import { useSettings } from '@/config';
import { useAppNavigation } from '@/features/shell';

import type { ReactElement } from 'react';

export function CodeForm(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { publicBaseUrl } = useSettings();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(
      z.object({ code: parsedField(typed => parseBatchCode(typed, publicBaseUrl)) }),
    ),
    defaultValues: { code: '' },
  });
  const open = handleSubmit(({ code }) => navigation.navigate('Batch', { code }));
  return (
    <Card>
      <InputField
        control={control}
        name="code"
        label={t('trace.code')}
        hint={t('trace.codeHint')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        // Keeps a Telex keyboard from turning letters into tone marks.
        keyboardType={Platform.select({
          android: 'visible-password',
          ios: 'ascii-capable',
        })}
        returnKeyType="search"
        onSubmitEditing={() => open()}
      />
      <Button
        label={t('trace.lookUp')}
        icon={Search}
        variant="outlined"
        onPress={() => open()}
      />
    </Card>
  );
}
