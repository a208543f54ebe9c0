import { Column, Skeleton } from '../../components';
import { radii } from '../../constants/theme';

const BUBBLE_WIDTHS = [220, 180, 140, 230];

export function MessageSkeleton() {
  return BUBBLE_WIDTHS.map((width, index) => (
    <Column key={width} align={index % 2 === 0 ? 'flex-start' : 'flex-end'}>
      <Skeleton width={width} height={56} radius={radii.card} />
    </Column>
  ));
}
