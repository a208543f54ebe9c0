import { View } from 'react-native';

import { opacities, radii } from '../../constants/theme';
import { createStyles } from '../../hooks/useTheme';
import { ListRow, type ListRowContent } from '../display/ListRow';
import { Touchable } from '../primitives/Touchable';

type RadioRowProps = ListRowContent & { isSelected: boolean; onPress: () => void; isDisabled?: boolean };

export function RadioIndicator({ isSelected }: { isSelected: boolean }) {
  const styles = useStyles();
  return <View style={[styles.indicator, isSelected && styles.selected]} />;
}

export function RadioRow({ isSelected, onPress, isDisabled = false, ...content }: RadioRowProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={isDisabled && styles.disabled}
    >
      <ListRow {...content} trailing={<RadioIndicator isSelected={isSelected} />} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  indicator: { width: 22, height: 22, borderRadius: radii.full, borderWidth: 2, borderColor: colors.borderStrong },
  selected: { borderWidth: 7, borderColor: colors.link },
  disabled: { opacity: opacities.disabled },
}));
