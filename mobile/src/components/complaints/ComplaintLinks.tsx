import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import type { ComplaintResponse } from '../../services/api/generated';
import { joinDetails } from '../../utils/joinDetails';
import { Card } from '../display/Card';
import { ListRow } from '../display/ListRow';
import { SectionLabel } from '../display/Section';
import { ComplaintStatusBadge } from './ComplaintStatusBadge';

type ComplaintLinksProps = { title: string; complaints: ComplaintResponse[]; onOpen: (complaintId: string) => void };

/** A titled list of one order's complaints. Renders nothing when `complaints` is empty. */
export function ComplaintLinks({ title, complaints, onOpen }: ComplaintLinksProps) {
  const { t } = useTranslation();
  const { formatDayTime } = useFormat();
  if (complaints.length === 0) return null;

  return (
    <>
      <SectionLabel title={title} />
      <Card isDivided>
        {complaints.map(({ id, kind, category, status, createdAt }) => (
          <ListRow
            key={id}
            title={t(`complaints.kinds.${kind}`)}
            subtitle={joinDetails(t(`complaints.categories.${category}`), formatDayTime(createdAt))}
            minTitleWidth={104}
            trailing={<ComplaintStatusBadge status={status} />}
            onPress={() => onOpen(id)}
            hasChevron
          />
        ))}
      </Card>
    </>
  );
}
