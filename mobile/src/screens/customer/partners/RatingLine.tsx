import { useTranslation } from 'react-i18next';

import { Icon, Row, Text } from '../../../components';
import { useIconScale } from '../../../components/primitives/FontScaleLimit';
import { useFormat } from '../../../hooks/useFormat';
import type { PartnerIdentity } from '../../../services/api/generated';
import { joinDetails } from '../../../utils/joinDetails';

type RatingLineProps = { partner: PartnerIdentity; details: string[] };

/** `★ 4.8 (126)`, followed by `details`. */
export function RatingLine({ partner: { ratingAvg, ratingCount }, details }: RatingLineProps) {
  const { t } = useTranslation();
  const { formatInteger, formatRating } = useFormat();
  const iconScale = useIconScale();
  const isRated = ratingCount > 0;
  return (
    <Row gap="xs">
      <Icon name={isRated ? 'star' : 'star-outline'} size={13 * iconScale} color="accentStrong" />
      <Text variant="caption" color="textMuted">
        <Text variant="captionStrong">{isRated ? formatRating(ratingAvg) : t('booking.partner.unrated')}</Text>
        {isRated && ` (${formatInteger(ratingCount)})`} · {joinDetails(...details)}
      </Text>
    </Row>
  );
}
