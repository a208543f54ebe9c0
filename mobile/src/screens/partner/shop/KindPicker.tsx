import { useTranslation } from 'react-i18next';

import { Row, ServiceIllustration, Text, Touchable } from '../../../components';
import { useIsLargeText } from '../../../components/primitives/FontScaleLimit';
import { SERVICE_KINDS } from '../../../constants/serviceKinds';
import { radii, spacing } from '../../../constants/theme';
import { createStyles } from '../../../hooks/useTheme';
import type { ServiceKind } from '../../../services/api/generated';

export function KindPicker({ value, onChange }: { value: ServiceKind; onChange: (kind: ServiceKind) => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <Row role="radiogroup" aria-label={t('partner.services.kind')} align="stretch" isWrapping>
      {SERVICE_KINDS.map((kind) => (
        <Touchable
          key={kind}
          role="radio"
          aria-checked={kind === value}
          onPress={() => onChange(kind)}
          style={[styles.tile, isLargeText && styles.wideTile, kind === value && styles.selected]}
        >
          <ServiceIllustration kind={kind} size={44} />
          <Text variant="captionStrong" align="center">
            {t(`common.services.${kind}`)}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tile: {
    flexBasis: '30%',
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  wideTile: { flexBasis: '45%' },
  selected: { borderColor: colors.link, backgroundColor: colors.primaryTint },
}));
