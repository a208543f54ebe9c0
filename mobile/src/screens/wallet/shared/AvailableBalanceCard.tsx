import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  AnimatedAmount,
  Button,
  Card,
  Column,
  Footnote,
  QueryView,
  Row,
  Skeleton,
  SkeletonRow,
  Text,
} from '../../../components';
import { radii, sizes } from '../../../constants/theme';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useWallet } from '../../../queries/wallet';
import { HeldAmount } from './HeldAmount';

export function AvailableBalanceSkeleton() {
  return (
    <Card>
      <SkeletonRow leading={null} trailing={<Skeleton width={100} height={sizes.touchTarget} radius={radii.full} />} />
    </Card>
  );
}

export function AvailableBalanceCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  return (
    <QueryView query={useWallet()} skeleton={<AvailableBalanceSkeleton />} isInline>
      {({ balance, heldAmount }) => (
        <Card>
          <Row justify="space-between" isWrapping>
            <Column>
              <Text variant="caption" color="textMuted">
                {t('wallet.earnings.available')}
              </Text>
              <AnimatedAmount amount={balance} variant="heading" />
              <HeldAmount amount={heldAmount} color="textMuted" />
            </Column>
            {balance > 0 && (
              <Button
                size="small"
                label={t('wallet.withdraw')}
                onPress={() => navigation.navigate('Withdraw')}
                isDisabled={!isOnline}
              />
            )}
          </Row>
          {balance > 0 && !isOnline && (
            <Footnote icon="cloud-offline-outline" message={t('wallet.earnings.withdrawalOffline')} />
          )}
        </Card>
      )}
    </QueryView>
  );
}
