import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AnimatedAmount, Button, Column, Row, TabHeader, Text, TextSkeleton } from '../../components';
import { NotificationBell } from '../../components/notifications/NotificationBell';
import { useIsNarrowWindow } from '../../components/primitives/useIsNarrowWindow';
import type { WalletResponse } from '../../services/api/generated';
import { HeldAmount } from './shared/HeldAmount';

export function WalletHeader({ wallet, isLoading }: { wallet: WalletResponse | undefined; isLoading: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const amountVariant = useIsNarrowWindow() ? 'title' : 'display';
  return (
    <TabHeader title={t('wallet.title')} trailing={<NotificationBell />}>
      <Row justify="space-between" isWrapping>
        <Column style={{ maxWidth: '100%' }}>
          <Text color="onPrimaryMuted">{t('wallet.balance')}</Text>
          {isLoading && <TextSkeleton variant={amountVariant} width={140} color="onPrimaryFill" />}
          {wallet && (
            <>
              <AnimatedAmount amount={wallet.balance} variant={amountVariant} color="onPrimary" />
              <HeldAmount amount={wallet.heldAmount} color="onPrimaryMuted" />
            </>
          )}
          {!wallet && !isLoading && (
            <Text variant={amountVariant} color="onPrimaryMuted">
              –
            </Text>
          )}
        </Column>
        <Button size="small" icon="add" label={t('wallet.topUp')} onPress={() => navigation.navigate('TopUp')} />
      </Row>
    </TabHeader>
  );
}
