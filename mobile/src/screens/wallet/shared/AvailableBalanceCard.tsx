import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AnimatedAmount, Button, Card, Column, QueryView, Row, SkeletonCard, Text } from '../../../components';
import { useWallet } from '../../../queries/wallet';
import { HeldAmount } from './HeldAmount';

export function AvailableBalanceCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <QueryView query={useWallet()} skeleton={<SkeletonCard lineCount={0} />} isInline>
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
              <Button size="small" label={t('wallet.withdraw')} onPress={() => navigation.navigate('Withdraw')} />
            )}
          </Row>
        </Card>
      )}
    </QueryView>
  );
}
