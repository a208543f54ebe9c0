import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip, Row } from '../../../components';
import { useFontScale } from '../../../components/primitives/FontScaleLimit';
import { useFormat } from '../../../hooks/useFormat';

const QUICK_AMOUNTS = [20_000, 50_000, 100_000, 200_000, 300_000, 500_000];
/** The width of the longest label at a font scale of 1. */
const LABEL_WIDTH = 64;
const CHIP_PADDING_WIDTH = 30;

export function QuickAmounts({ value, onChange }: { value: number; onChange: (amount: number) => void }) {
  const { t } = useTranslation();
  const { formatInteger } = useFormat();
  const minWidth = LABEL_WIDTH * useFontScale() + CHIP_PADDING_WIDTH;
  return (
    <Row role="radiogroup" aria-label={t('wallet.topup.quickAmounts')} isWrapping>
      {QUICK_AMOUNTS.map((amount) => (
        <View key={amount} style={{ flexGrow: 1, flexBasis: '30%', minWidth }}>
          <Chip label={formatInteger(amount)} isSelected={amount === value} onPress={() => onChange(amount)} />
        </View>
      ))}
    </Row>
  );
}
