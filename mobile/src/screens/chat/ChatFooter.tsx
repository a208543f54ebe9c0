import type { ReactNode } from 'react';

import { Column, useBottomInset } from '../../components';
import { spacing } from '../../constants/theme';
import { createStyles } from '../../hooks/useTheme';

/** Unlike `Footer`, it does not move with the keyboard: the chat screen shrinks as a whole. */
export function ChatFooter({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  return (
    <Column gap="sm" style={[styles.footer, { paddingBottom: bottomInset + spacing.md }]}>
      {children}
    </Column>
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
