import { useContext, useEffect, type ReactNode } from 'react';
import { KeyboardStickyView } from 'react-native-keyboard-controller';

import { spacing } from '../../constants/theme';
import { createStyles } from '../../hooks/useTheme';
import { AnimatedAmount } from '../display/AnimatedAmount';
import { Column, Row } from '../primitives/Flex';
import { ShortWindowFontScaleLimit, useFontScale } from '../primitives/FontScaleLimit';
import { Text } from '../primitives/Text';
import { FooterHeightContext } from './FooterHeightContext';
import { useBottomInset } from './useBottomInset';

const MIN_COLUMN_WIDTH = 136;

type FooterProps = {
  /** `amount` is `undefined` while it is unknown. */
  total?: { label: string; amount: number | undefined };
  children: ReactNode;
};

export function Footer({ total, children }: FooterProps) {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const fontScale = useFontScale();
  const { setFooterHeight } = useContext(FooterHeightContext);
  const columnStyle = { flexGrow: 1, flexShrink: 1, flexBasis: MIN_COLUMN_WIDTH * fontScale };

  useEffect(() => () => setFooterHeight(0), [setFooterHeight]);

  return (
    <KeyboardStickyView offset={{ opened: bottomInset }}>
      <ShortWindowFontScaleLimit>
        <Row
          isWrapping
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          style={[styles.footer, { paddingBottom: bottomInset + spacing.md }]}
        >
          {total && (
            <Column style={columnStyle}>
              <Text variant="caption" color="textMuted">
                {total.label}
              </Text>
              {total.amount === undefined ? (
                <Text variant="title" color="textMuted">
                  –
                </Text>
              ) : (
                <AnimatedAmount amount={total.amount} />
              )}
            </Column>
          )}
          <Column gap="sm" style={columnStyle}>
            {children}
          </Column>
        </Row>
      </ShortWindowFontScaleLimit>
    </KeyboardStickyView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  footer: {
    paddingTop: spacing.md,
    paddingHorizontal: spacing.gutter,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
