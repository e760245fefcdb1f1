import { AuthorLine, Card, Text } from '@/components/ui';
import { PhotoGallery } from '@/features/photos';
import { useFormat } from '@/i18n';

import type { FollowUp } from '@duocmua/domain/experts';
import type { ReactElement } from 'react';

export function FollowUpCard({ followUp }: { followUp: FollowUp }): ReactElement {
  const format = useFormat();
  return (
    <Card testID="followUp">
      <AuthorLine author={followUp} detail={format.age(followUp.createdAt)} />
      {followUp.text ? <Text selectable>{followUp.text}</Text> : null}
      <PhotoGallery urls={followUp.photoUrls} small />
    </Card>
  );
}
