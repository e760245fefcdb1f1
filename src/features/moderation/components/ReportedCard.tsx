import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';

import { Button, Card, Column, Divider, Meta, Pill, Row, Text } from '@/components/ui';
import { useFormat } from '@/i18n';

import { useReview } from '../hooks/useReview';

import { ReportedContent } from './ReportedContent';

import type { ReportedPost } from '@duocmua/domain/moderation';
import type { ReactElement } from 'react';

export function ReportedCard({ post }: { post: ReportedPost }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { restore, remove } = useReview(post);
  const isHidden = post.hiddenAt !== null;
  const tone = isHidden ? 'amber' : 'blue';
  return (
    <Card strip={tone} testID="reported-post">
      <Row spread wrap>
        <Pill
          tone={tone}
          icon={isHidden ? EyeOff : Eye}
          label={t(isHidden ? 'moderation.queue.hidden' : 'moderation.queue.showing')}
        />
        <Text variant="small" color="inkSoft">
          {format.age(post.queuedAt)}
        </Text>
      </Row>
      <Column gap="xs">
        {post.reasons.map(({ reason, count }) => (
          <Meta
            key={reason}
            icon={Flag}
            color="red"
            text={t('moderation.queue.reason', {
              count,
              reason: t(`moderation.reason.${reason}`),
            })}
          />
        ))}
      </Column>
      <Divider />
      <ReportedContent post={post} />
      <Row>
        <Button
          fill
          small
          variant="outlined"
          label={t(isHidden ? 'moderation.queue.restore' : 'moderation.queue.keep')}
          busy={restore.isBusy}
          disabled={remove.isBusy}
          onPress={() => restore.run()}
        />
        <Button
          fill
          small
          variant="danger"
          label={t('moderation.queue.remove')}
          busy={remove.isBusy}
          disabled={restore.isBusy}
          onPress={() => remove.run()}
        />
      </Row>
    </Card>
  );
}
