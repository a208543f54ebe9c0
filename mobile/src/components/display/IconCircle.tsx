import { radii, sizes, tones, type Tone } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { Column } from '../primitives/Flex';
import { Icon, type IconName } from '../primitives/Icon';

type IconCircleProps = { name: IconName; tone?: Tone; size?: number };

function getFilledName(name: IconName): IconName {
  return name.replace(/-outline$/, '') as IconName;
}

/** Always draws the filled form of `name`, so that a row can share its icon with a button, which is outlined. */
export function IconCircle({ name, tone = 'neutral', size = sizes.touchTarget }: IconCircleProps) {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  return (
    <Column
      align="center"
      justify="center"
      style={{ width: size, height: size, borderRadius: radii.full, backgroundColor: colors[background] }}
    >
      <Icon name={getFilledName(name)} size={Math.round(size * 0.48)} color={foreground} />
    </Column>
  );
}
