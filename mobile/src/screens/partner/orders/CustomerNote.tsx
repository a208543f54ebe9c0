import { useTranslation } from 'react-i18next';

import { Row, Text } from '../../../components';
import { InlineIcon } from '../../../components/primitives/InlineIcon';
import { radii, spacing } from '../../../constants/theme';
import { createStyles } from '../../../hooks/useTheme';

export function CustomerNote({ text, numberOfLines }: { text: string; numberOfLines?: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row
      role="note"
      accessible
      aria-label={`${t('partner.order.note')}: ${text}`}
      align="flex-start"
      style={styles.note}
    >
      <InlineIcon name="document-text" color="warning" textVariant="body" />
      <Text numberOfLines={numberOfLines} style={styles.text}>
        {text}
      </Text>
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  note: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.field,
    backgroundColor: colors.surfaceMuted,
  },
  text: { flex: 1 },
}));
