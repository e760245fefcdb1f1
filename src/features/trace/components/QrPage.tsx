import { formatBatchCode } from '@duocmua/domain/trace';
import Link from 'lucide-react-native/icons/link';
import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { Card, IconTile, Page, Text, TileRow } from '@/components/ui';

import { useQrSharing } from '../hooks/useQrSharing';

import type { Trace } from '@duocmua/domain/trace';
import type { ReactElement } from 'react';

const QR_SIZE = 264;
// Four modules of white, which scanners need around a shared picture too.
const QUIET_ZONE = 36;

export function QrPage({ trace }: { trace: Trace }): ReactElement {
  const { t } = useTranslation();
  const { address, onDrawn, picture, link, labels } = useQrSharing(trace);
  const code = formatBatchCode(trace.code);
  return (
    <Page>
      <Card>
        <View style={styles.label}>
          <Text heading variant="title" centered>
            {trace.product}
          </Text>
          <View accessible role="img" aria-label={t('trace.qr.picture', { code })}>
            <QRCode
              value={address}
              size={QR_SIZE}
              quietZone={QUIET_ZONE}
              getRef={onDrawn}
            />
          </View>
          <Text variant="headline" color="brand" selectable>
            {code}
          </Text>
        </View>
      </Card>
      <TileRow>
        <IconTile
          icon={Share}
          label={t('trace.qr.sharePicture')}
          onPress={() => picture.run()}
        />
        <IconTile
          icon={Link}
          label={t('trace.qr.shareLink')}
          onPress={() => link.run()}
        />
        <IconTile
          icon={Printer}
          label={t('trace.qr.print')}
          onPress={() => labels.run()}
        />
      </TileRow>
    </Page>
  );
}

const styles = StyleSheet.create({ label: { alignItems: 'center' } });
