import Download from 'lucide-react-native/icons/download';
import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';

import { Button, Card, Text } from '@/components/ui';

import { useExport } from '../hooks/useExport';

import type { ReactElement } from 'react';

export function ExportCard(): ReactElement {
  const { t } = useTranslation();
  const { run, isBusy, gathered } = useExport();
  const progress =
    gathered > 0
      ? t('privacy.export.gathered', { count: gathered })
      : t('common.loading');
  return (
    <Card title={t('privacy.export.title')} icon={FileText}>
      <Text color="inkSoft">{t('privacy.export.text')}</Text>
      <Button
        variant="outlined"
        icon={Download}
        label={isBusy ? progress : t('privacy.export.start')}
        busy={isBusy}
        onPress={() => run()}
      />
    </Card>
  );
}
