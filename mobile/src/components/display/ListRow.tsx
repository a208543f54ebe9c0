import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing, type ColorName, type TextVariant, type Tone } from '../../constants/theme';
import { Row } from '../primitives/Flex';
import { useFontScale, useIsLargeText } from '../primitives/FontScaleLimit';
import { Icon, type IconName } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { IconCircle } from './IconCircle';

const DEFAULT_MIN_TITLE_WIDTH = 88;

export type ListRowContent = {
  title: string;
  titleLines?: number;
  subtitle?: ReactNode;
  icon?: IconName;
  tone?: Tone;
  leading?: ReactNode;
};

type ListRowProps = ListRowContent & {
  titleVariant?: TextVariant;
  titleColor?: ColorName;
  subtitleColor?: ColorName;
  subtitleLines?: number;
  /** `value` and `trailing` wrap below the title when it would be narrower than this at a font scale of 1. */
  minTitleWidth?: number;
  value?: string;
  valueColor?: ColorName;
  trailing?: ReactNode;
  onPress?: () => void;
  hasChevron?: boolean;
  accessibilityLabel?: string;
};

export function ListRow({
  title,
  titleLines,
  subtitle,
  icon,
  tone,
  leading,
  titleVariant = 'bodyStrong',
  titleColor,
  subtitleColor = 'textMuted',
  subtitleLines,
  minTitleWidth = DEFAULT_MIN_TITLE_WIDTH,
  value,
  valueColor,
  trailing,
  onPress,
  hasChevron = Boolean(onPress) && !value && !trailing,
  accessibilityLabel,
}: ListRowProps) {
  const fontScale = useFontScale();
  const isLargeText = useIsLargeText();
  const leadingContent = icon ? <IconCircle name={icon} tone={tone} /> : leading;
  const content = (
    <Row gap="md" style={styles.row}>
      {leadingContent ? <View style={isLargeText && styles.topAligned}>{leadingContent}</View> : null}
      <View style={styles.body}>
        <View style={[styles.titles, { flexBasis: minTitleWidth * fontScale }]}>
          <Text variant={titleVariant} color={titleColor} numberOfLines={titleLines}>
            {title}
          </Text>
          {typeof subtitle === 'string' ? (
            <Text variant="caption" color={subtitleColor} numberOfLines={subtitleLines}>
              {subtitle}
            </Text>
          ) : (
            subtitle
          )}
        </View>
        {value ? (
          <Text variant="bodyStrong" color={valueColor}>
            {value}
          </Text>
        ) : null}
        {trailing}
      </View>
      {hasChevron && <Icon name="chevron-forward" color="textMuted" />}
    </Row>
  );

  if (!onPress) return content;
  return (
    <Touchable aria-label={accessibilityLabel} onPress={() => onPress()}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget },
  topAligned: { alignSelf: 'flex-start' },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  titles: { flexGrow: 1, flexShrink: 1 },
});
