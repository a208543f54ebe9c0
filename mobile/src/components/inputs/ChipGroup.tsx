import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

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

export function ChipGroup<const Value>({
  label,
  options,
  value,
  onChange,
  isWrapping = false,
  children,
}: ChipGroupProps<Value>) {
  const chips = (
    <Row role="radiogroup" aria-label={label} align="stretch" isWrapping={isWrapping}>
      {options.map(({ value: optionValue, count, ...content }) => (
        <Chip
          key={String(optionValue)}
          {...content}
          label={count === undefined ? content.label : `${content.label} ${count}`}
          isSelected={optionValue === value}
          onPress={() => onChange(optionValue)}
        />
      ))}
      {children}
    </Row>
  );

  if (isWrapping) return chips;
  return (
    <ScrollView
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
