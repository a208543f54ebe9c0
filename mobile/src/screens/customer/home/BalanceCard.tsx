import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  AnimatedAmount,
  Button,
  Card,
  CircleSkeleton,
  Column,
  IconCircle,
  Row,
  Skeleton,
  SkeletonRow,
  Text,
} from '../../../components';
import { HeaderOverscroll } from '../../../components/layout/HeaderOverscroll';
import { useIsNarrowWindow } from '../../../components/primitives/useIsNarrowWindow';
import { radii, sizes, spacing } from '../../../constants/theme';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { createStyles } from '../../../hooks/useTheme';
import { useWallet } from '../../../queries/wallet';

/** The first child of Home's scroll view. It draws the header's rounded edge behind itself, so that both scroll away. */
function HeaderCard({ children }: { children: ReactNode }) {
  const styles = useStyles();
  // The offline banner separates the card from the header.
  const isBelowHeader = useIsOnline();
  return (
    <View style={isBelowHeader && styles.attached}>
      {isBelowHeader && (
        <View style={styles.headerEdge}>
          <HeaderOverscroll />
        </View>
      )}
      <Card variant="elevated" padding="md">
        {children}
      </Card>
    </View>
  );
}

export function BalanceCardSkeleton() {
  return (
    <HeaderCard>
      <SkeletonRow
        leading={<CircleSkeleton />}
        trailing={<Skeleton width={100} height={sizes.touchTarget} radius={radii.full} />}
      />
    </HeaderCard>
  );
}

export function BalanceCard() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { data: wallet } = useWallet();
  const hasIcons = !useIsNarrowWindow();
  return (
    <HeaderCard>
      <Row gap="md" isWrapping>
        {hasIcons && <IconCircle name="wallet" />}
        <Column accessible style={styles.balance}>
          <Text variant="caption" color="textMuted">
            {t('booking.home.balance')}
          </Text>
          {wallet ? (
            <AnimatedAmount amount={wallet.balance} variant="heading" />
          ) : (
            <Text variant="heading" color="textMuted">
              –
            </Text>
          )}
        </Column>
        <Button
          size="small"
          icon={hasIcons ? 'add' : undefined}
          label={t('booking.home.topUp')}
          onPress={() => navigation.navigate('TopUp')}
        />
      </Row>
    </HeaderCard>
  );
}

const useStyles = createStyles(({ colors }) => ({
  // Cancels the scroll view's top padding.
  attached: { marginTop: -spacing.lg },
  headerEdge: {
    position: 'absolute',
    top: 0,
    left: -spacing.gutter,
    right: -spacing.gutter,
    height: spacing.xxl,
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
    backgroundColor: colors.header,
  },
  balance: { flexGrow: 1 },
}));
