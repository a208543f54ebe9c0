import { useTranslation } from 'react-i18next';

import { Icon, Row, Text } from '../../../components';
import { radii, spacing } from '../../../constants/theme';
import { createStyles } from '../../../hooks/useTheme';

export function CustomerNote({ text }: { text: string }) {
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
      <Icon name="create-outline" size={18} color="warning" />
      <Text style={styles.text}>{text}</Text>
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
