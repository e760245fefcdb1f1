import { PRICE_LIMITS } from '@duocmua/domain/prices';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  CheckRow,
  Column,
  FixedPage,
  IN_HAND,
  Note,
  PagedList,
  wholeList,
} from '@/components/ui';
import { SendStatus } from '@/features/forms';

import { ReviewRow } from './ReviewRow';

import type { ReviewLine } from './ReviewRow';
import type { TablePublishing } from '../../hooks/useTablePublishing';
import type { Concern, PriceRecord, PriceReview } from '@duocmua/domain/prices';
import type { ReactElement } from 'react';

type Props = { records: PriceRecord[]; review: PriceReview; publishing: TablePublishing };

const KINDS = ['jump', 'replaces', 'newItem'] as const;

const renderRow = (line: ReviewLine): ReactElement => <ReviewRow line={line} />;

/** What is unusual comes first, and each kind of it must be ticked before publishing. */
export function Review({ records, review, publishing }: Props): ReactElement {
  const { t } = useTranslation();
  // A tick holds for one review: a later one may bring other concerns.
  const [ticks, setTicks] = useState<{ [Kind in Concern['kind']]?: PriceReview }>({});
  const { groups, lines } = useMemo(() => {
    const found = KINDS.map(kind =>
      review.concerns.filter(concern => concern.kind === kind),
    ).filter(group => group.length > 0);
    const rest = records.map((record, at): ReviewLine => ({
      kind: 'rest',
      id: String(at),
      record,
    }));
    return { groups: found, lines: [...found.flat(), ...rest] };
  }, [records, review]);
  const count = review.changes;
  const unchanged = records.length - count;
  const remarks = [
    unchanged > 0 && t('prices.preview.already', { count: unchanged }),
    groups.length > 0 && t('prices.preview.confirmFirst'),
  ];

  const footer = (
    <>
      {groups.length > 0 && (
        <Column gap="none">
          {groups.map(({ 0: { kind }, length }) => (
            <CheckRow
              key={kind}
              label={t(`prices.preview.confirm.${kind}`, {
                count: length,
                percent: PRICE_LIMITS.jumpPercent,
              })}
              checked={ticks[kind] === review}
              onChange={isOn => setTicks({ ...ticks, [kind]: isOn ? review : undefined })}
            />
          ))}
        </Column>
      )}
      <SendStatus draft={publishing} />
      <Button
        label={t('prices.preview.publish', { count })}
        disabled={groups.some(([{ kind }]) => ticks[kind] !== review)}
        busy={publishing.isSending}
        onPress={publishing.submit}
      />
    </>
  );

  return (
    <FixedPage
      footer={
        count > 0 ? (
          footer
        ) : (
          <Button label={t('prices.preview.edit')} onPress={publishing.edit} />
        )
      }
    >
      <PagedList
        divided
        state={wholeList(IN_HAND, lines)}
        renderRow={renderRow}
        sectionOf={({ kind }) => t(`prices.preview.section.${kind}`)}
        empty={null}
        header={
          <Note
            tone={groups.length > 0 ? 'amber' : 'green'}
            title={
              count > 0
                ? t('prices.preview.ready', { count })
                : t('prices.preview.nothingNew')
            }
            text={remarks.filter(Boolean).join(' ') || t('prices.preview.readyText')}
          />
        }
      />
    </FixedPage>
  );
}
