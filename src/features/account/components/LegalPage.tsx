import { Card, Page, RowGroup, Text } from '@/components/ui';
import { ContactRow, StackHeader } from '@/features/shell';
import { useLanguage } from '@/i18n';

import type { LegalText } from '@duocmua/domain/legal';
import type { ReactElement } from 'react';

export function LegalPage({ text }: { text: LegalText }): ReactElement {
  const { title, lead, sections } = text[useLanguage()];
  return (
    <>
      <StackHeader title={title} />
      <Page>
        <Text color="inkSoft">{lead}</Text>
        {sections.map(({ heading, paragraphs }) => (
          <Card key={heading} title={heading}>
            {paragraphs.map(paragraph => (
              <Text key={paragraph}>{paragraph}</Text>
            ))}
          </Card>
        ))}
        <RowGroup>
          <ContactRow />
        </RowGroup>
      </Page>
    </>
  );
}
