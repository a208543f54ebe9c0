import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, Row } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';

const QUICK_AMOUNTS = [20_000, 50_000, 100_000, 200_000, 300_000, 500_000];

export function QuickAmounts({ value, onChange }: { value: number; onChange: (amount: number) => void }) {
  const { t } = useTranslation();
  const { formatInteger } = useFormat();
  return (
    <Row role="radiogroup" aria-label={t('wallet.topup.quickAmounts')} isWrapping>
      {QUICK_AMOUNTS.map((amount) => (
        <View key={amount} style={styles.cell}>
          <Chip label={formatInteger(amount)} isSelected={amount === value} onPress={() => onChange(amount)} />
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ cell: { flexGrow: 1, minWidth: 98 } });
