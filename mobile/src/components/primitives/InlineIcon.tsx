import { typography, type ColorName } from '../../constants/theme';
import { Column } from './Flex';
import { useFontScale, useIconScale } from './FontScaleLimit';
import { Icon, type IconName } from './Icon';

const ICON_SIZES = { body: 20, caption: 16 };

type InlineIconProps = { name: IconName; color: ColorName; textVariant: keyof typeof ICON_SIZES };

/** An icon centered on the first line of the adjacent `textVariant` text, at any font scale. */
export function InlineIcon({ name, color, textVariant }: InlineIconProps) {
  const fontScale = useFontScale();
  const iconScale = useIconScale();
  return (
    <Column justify="center" style={{ minHeight: typography[textVariant].lineHeight * fontScale }}>
      <Icon name={name} size={ICON_SIZES[textVariant] * iconScale} color={color} />
    </Column>
  );
}
