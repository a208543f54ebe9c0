import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  ErrorNotice,
  Footer,
  Footnote,
  ListRow,
  MoneyField,
  RadioIndicator,
  Row,
  ScrollBody,
  SectionLabel,
  SwitchRow,
} from '../../../components';
import { useIsLargeText } from '../../../components/primitives/FontScaleLimit';
import { useFormat } from '../../../hooks/useFormat';
import { SplitCard } from './SplitCard';
import type { PaymentSplit } from './usePaymentSplit';

export type PaymentFormProps = { split: PaymentSplit; error: unknown; onSubmit: () => void };

export function SplitPaymentForm({ split, error, onSubmit }: PaymentFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatRupiah } = useFormat();
  const isLargeText = useIsLargeText();
  const { balance, walletAmount, externalAmount } = split;
  const maxAmountButton = <Button variant="link" label={t('wallet.payment.useAll')} onPress={split.applyMaxAmount} />;
  const footerTotal =
    externalAmount > 0
      ? { label: t('wallet.payment.leftToPay'), amount: externalAmount }
      : { label: t('wallet.payment.fromBalance'), amount: walletAmount };

  return (
    <>
      <ScrollBody>
        <ErrorNotice error={error} />
        <SplitCard split={split} />
        <SectionLabel title={t('wallet.payment.yourBalance')} />
        <Card>
          <SwitchRow
            icon="wallet"
            title={t('wallet.payment.useBalance')}
            subtitle={t('wallet.available', { amount: formatRupiah(balance) })}
            value={split.isBalanceUsed}
            onValueChange={split.setIsBalanceUsed}
            isDisabled={balance === 0}
          />
          {split.isBalanceUsed && (
            <MoneyField
              label={t('wallet.payment.balanceToUse')}
              isLabelHidden
              value={split.amountText}
              onChangeText={split.setAmountText}
              error={split.error}
              selectTextOnFocus
              trailing={!isLargeText && maxAmountButton}
            />
          )}
          {split.isBalanceUsed && isLargeText && <Row>{maxAmountButton}</Row>}
        </Card>
        {externalAmount > 0 && (
          <>
            <SectionLabel title={t(walletAmount > 0 ? 'wallet.payment.payRestWith' : 'wallet.payment.payWith')} />
            <Card isDivided>
              <ListRow
                icon="qr-code-outline"
                title={t('wallet.methods.external')}
                subtitle={t('wallet.methods.externalHint')}
                trailing={<RadioIndicator isSelected />}
              />
              <ListRow
                icon="business-outline"
                title={t('wallet.payment.topUpFirst')}
                subtitle={t('wallet.methods.transferHint')}
                onPress={() => navigation.navigate('TopUp', { amount: externalAmount, method: 'bank_transfer' })}
              />
            </Card>
            {walletAmount > 0 && <Footnote icon="lock-closed-outline" message={t('wallet.payment.footnote')} />}
          </>
        )}
      </ScrollBody>
      <Footer total={footerTotal}>
        <Button
          label={t('wallet.payment.payNow')}
          onPress={onSubmit}
          disabledReason={split.error && t('wallet.payment.checkAmount')}
          requiresConnection
        />
      </Footer>
    </>
  );
}
