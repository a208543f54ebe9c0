import type { ComponentProps } from 'react';

import { Card, Column, ListRow, Text } from '../../components';

type LogRowProps = Pick<ComponentProps<typeof ListRow>, 'icon' | 'tone' | 'title' | 'onPress'> & {
  subject: string;
  byline: string;
  note: string | null;
};

/** One past action of an operator, in the queue's history or the audit log. */
export function LogRow({ subject, byline, note, ...rowProps }: LogRowProps) {
  const details = (
    <Column>
      {subject ? <Text variant="caption">{subject}</Text> : null}
      <Text variant="caption" color="textMuted">
        {byline}
      </Text>
    </Column>
  );
  return (
    <Column gap="sm">
      <ListRow {...rowProps} subtitle={details} />
      {note ? (
        <Card variant="muted" padding="md">
          <Text variant="caption">{`“${note}”`}</Text>
        </Card>
      ) : null}
    </Column>
  );
}
