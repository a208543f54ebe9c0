import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Column, IconButton, Row, Screen, ScrollBody, StackHeader, Text } from '../../../components';
import { radii, spacing } from '../../../constants/theme';
import { createStyles } from '../../../hooks/useTheme';
import type { DetailLayoutProps } from './layoutProps';
import { PhaseIllustration } from './PhaseIllustration';
import { PhaseProgress } from './PhaseProgress';
import { useNavigationActions } from './useNavigationActions';
import { useOrderPhase } from './useOrderPhase';

const ILLUSTRATION_WIDTH_RATIO = 0.4;
const MAX_ILLUSTRATION_WIDTH = 180;

/** The detail layout outside a courier leg. The hero scrolls, because a fixed one would fill half of a small window. */
export function IllustratedLayout({ order, onRefresh, footer, children }: DetailLayoutProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width: windowWidth } = useWindowDimensions();
  const { phase, title, message } = useOrderPhase(order);
  const { receipt } = useNavigationActions(order);
  const illustrationWidth = Math.min(windowWidth * ILLUSTRATION_WIDTH_RATIO, MAX_ILLUSTRATION_WIDTH);
  const shareButton = (
    <IconButton
      variant="header"
      icon="share-outline"
      label={t('orders.detail.shareReceipt')}
      onPress={receipt.onPress}
    />
  );

  return (
    <Screen header={<StackHeader title={order.code} trailing={order.payment.paidAt ? shareButton : null} />}>
      <ScrollBody onRefresh={onRefresh} isPadded={false}>
        <Column gap="md" style={styles.hero}>
          <Row gap="xs">
            <Column flex={1} gap="xs">
              <Text role="heading" variant="title" color="onPrimary">
                {title}
              </Text>
              <Text color="onPrimaryMuted" numberOfLines={4}>
                {message}
              </Text>
            </Column>
            <PhaseIllustration phase={phase} width={illustrationWidth} />
          </Row>
          <PhaseProgress phase={phase} hasLabels isOnHeader />
        </Column>
        <Column gap="md" style={styles.sections}>
          {children}
        </Column>
      </ScrollBody>
      {footer}
    </Screen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  hero: {
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.lg,
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
    backgroundColor: colors.header,
  },
  sections: { paddingTop: spacing.lg, paddingHorizontal: spacing.gutter },
}));
