import { bylineOf } from '@duocmua/domain/accounts';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AuthorLine, Card, Row, Text } from '@/components/ui';
import { DraftImage } from '@/features/photos';
import { useMember } from '@/features/session';
import { radius } from '@/theme';

import { QueueStatus } from './QueueStatus';

import type { QueuedReply } from '../services/replyQueue';
import type { ReactElement } from 'react';

export function QueuedReplyCard({ reply }: { reply: QueuedReply }): ReactElement {
  const { t } = useTranslation();
  const { body, photos } = reply;
  return (
    <Card testID="queued-reply" footer={<QueueStatus reply={reply} />}>
      <AuthorLine
        author={bylineOf(useMember())}
        detail={t(`forum.stage.${reply.stage}`)}
      />
      {body !== '' && <Text selectable>{body}</Text>}
      {photos.length > 0 && (
        <Row>
          {photos.map((photo, index) => (
            <DraftImage
              key={photo.id}
              photo={photo}
              label={t('photos.numbered', { position: index + 1, total: photos.length })}
              style={styles.photo}
            />
          ))}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  photo: { width: '23%', aspectRatio: 1, borderRadius: radius.row },
});
