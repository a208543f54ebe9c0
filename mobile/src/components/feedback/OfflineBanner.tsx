import { useTranslation } from 'react-i18next';

import { spacing } from '../../constants/theme';
import { useIsOnline } from '../../hooks/useIsOnline';
import { createStyles } from '../../hooks/useTheme';
import { Row } from '../primitives/Flex';
import { Icon } from '../primitives/Icon';
import { ShortWindowFontScaleLimit } from '../primitives/FontScaleLimit';
import { Text } from '../primitives/Text';

type OfflineBannerProps = {
  message?: string;
  /** Distance that the banner extends behind the preceding view, to fill that view's rounded corners. */
  topOverlap?: number;
};

export function OfflineBanner({ message, topOverlap = 0 }: OfflineBannerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  if (isOnline) return null;
  return (
    <Row role="alert" style={[styles.banner, { marginTop: -topOverlap, paddingTop: topOverlap + spacing.sm }]}>
      <Icon name="cloud-offline-outline" size={18} color="warning" />
      <ShortWindowFontScaleLimit>
        <Text color="warning">
          <Text variant="bodyStrong" color="warning">
            {t('common.offline.title')}
          </Text>{' '}
          {message ?? t('common.offline.message')}
        </Text>
      </ShortWindowFontScaleLimit>
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  banner: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm, backgroundColor: colors.accentTint },
}));
