import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, type LayoutRectangle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { spacing } from '../../constants/theme';
import { Row } from '../primitives/Flex';
import { Chip, type ChipContent } from './Chip';

export type ChipOption<Value> = ChipContent & { value: Value; count?: number };

type ChipGroupProps<Value> = {
  label: string;
  options: readonly ChipOption<Value>[];
  value: NoInfer<Value> | null | undefined;
  onChange: (value: NoInfer<Value>) => void;
  /** Wraps onto several lines instead of scrolling horizontally. */
  isWrapping?: boolean;
  /** Rendered after the last option. */
  children?: ReactNode;
};

function getCenteringOffset({ x, width }: LayoutRectangle, visibleWidth: number): number {
  return Math.max(0, x - (visibleWidth - width) / 2);
}

export function ChipGroup<const Value>({
  label,
  options,
  value,
  onChange,
  isWrapping = false,
  children,
}: ChipGroupProps<Value>) {
  const scrollViewRef = useRef<ScrollView>(null);
  const visibleWidth = useWindowDimensions().width - 2 * spacing.gutter;
  const layoutByValueRef = useRef(new Map<unknown, LayoutRectangle>());
  const isMotionReduced = useReducedMotion();

  const centerChip = useEffectEvent((chipValue: unknown) => {
    const layout = layoutByValueRef.current.get(chipValue);
    if (!layout) return;
    scrollViewRef.current?.scrollTo({ x: getCenteringOffset(layout, visibleWidth), animated: !isMotionReduced });
  });

  useEffect(() => centerChip(value), [value]);

  /** Also centers a preselected chip that is laid out beyond the screen's edge. */
  function saveChipLayout(optionValue: Value, layout: LayoutRectangle): void {
    layoutByValueRef.current.set(optionValue, layout);
    if (optionValue === value && layout.x + layout.width > visibleWidth) {
      scrollViewRef.current?.scrollTo({ x: getCenteringOffset(layout, visibleWidth), animated: false });
    }
  }

  const chips = (
    <Row role="radiogroup" aria-label={label} align="stretch" isWrapping={isWrapping}>
      {options.map(({ value: optionValue, count, ...content }) => (
        <Chip
          key={String(optionValue)}
          {...content}
          label={count ? `${content.label} ${count}` : content.label}
          isSelected={optionValue === value}
          onPress={() => onChange(optionValue)}
          onLayout={(event) => saveChipLayout(optionValue, event.nativeEvent.layout)}
        />
      ))}
      {children}
    </Row>
  );

  if (isWrapping) return chips;
  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.gutter },
  content: { paddingHorizontal: spacing.gutter },
});
