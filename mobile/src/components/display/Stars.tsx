import { useTranslation } from 'react-i18next';

import { spacing } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import { triggerHaptic } from '../feedback/haptics';
import { Row } from '../primitives/Flex';
import { useIconScale } from '../primitives/FontScaleLimit';
import { Icon, type IconName } from '../primitives/Icon';
import { Touchable } from '../primitives/Touchable';

const STAR_VALUES = [1, 2, 3, 4, 5];

type StarsInputProps = { label: string; value: number; onChange: (value: number) => void };

function getStarIcon(starValue: number, rating: number): IconName {
  const roundedRating = Math.round(rating * 2) / 2;
  if (roundedRating >= starValue) return 'star';
  return roundedRating === starValue - 0.5 ? 'star-half' : 'star-outline';
}

export function Stars({ rating, size = 14 }: { rating: number; size?: number }) {
  const { t } = useTranslation();
  const { formatRating } = useFormat();
  const iconScale = useIconScale();
  return (
    <Row gap="none" accessible role="img" aria-label={t('common.ratedOutOfFive', { rating: formatRating(rating) })}>
      {STAR_VALUES.map((starValue) => (
        <Icon key={starValue} name={getStarIcon(starValue, rating)} size={size * iconScale} color="accentStrong" />
      ))}
    </Row>
  );
}

export function StarsInput({ label, value, onChange }: StarsInputProps) {
  const { t } = useTranslation();
  return (
    <Row role="radiogroup" aria-label={label} gap="none" justify="center">
      {STAR_VALUES.map((starValue) => (
        <Touchable
          key={starValue}
          role="radio"
          aria-label={t('common.stars', { count: starValue })}
          aria-checked={starValue === value}
          onPress={() => {
            triggerHaptic('selection');
            onChange(starValue);
          }}
          style={{ padding: spacing.xs }}
        >
          <Icon
            name={getStarIcon(starValue, value)}
            size={42}
            color={starValue <= value ? 'accentStrong' : 'textMuted'}
          />
        </Touchable>
      ))}
    </Row>
  );
}
