import CameraOff from 'lucide-react-native/icons/camera-off';
import Keyboard from 'lucide-react-native/icons/keyboard';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Column, Guidance, Page } from '@/components/ui';
import { useDevice } from '@/device';
import { StackHeader } from '@/features/shell';

import { Viewfinder } from '../components/Viewfinder';

import type { ScreenProps } from '@/types/routes';
import type { ReactElement } from 'react';

export function ScanScreen({ navigation }: ScreenProps<'Scan'>): ReactElement {
  const { t } = useTranslation();
  const { openSettings } = useDevice();
  const [obstacle, setObstacle] = useState<'denied' | 'noCamera' | null>(null);
  const type = (): void => navigation.popTo('Trace');
  return (
    <>
      <StackHeader title={t('trace.scan')} />
      {obstacle ? (
        <Page>
          <Guidance
            icon={CameraOff}
            tone="amber"
            title={t(`trace.scanner.${obstacle}`)}
            text={t('trace.scanner.instead')}
          >
            <Column gap="xs">
              <Button label={t('trace.scanner.type')} icon={Keyboard} onPress={type} />
              {obstacle === 'denied' && openSettings && (
                <Button
                  label={t('trace.scanner.settings')}
                  variant="link"
                  onPress={openSettings}
                />
              )}
              <Button
                label={t('common.retry')}
                variant="link"
                onPress={() => setObstacle(null)}
              />
            </Column>
          </Guidance>
        </Page>
      ) : (
        <Viewfinder onUnavailable={setObstacle} onType={type} />
      )}
    </>
  );
}
