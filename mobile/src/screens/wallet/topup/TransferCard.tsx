import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Card, Column, CopyRow, Footnote, Row, Text } from '../../../components';
import { useFontScale } from '../../../components/primitives/FontScaleLimit';
import { useFormat } from '../../../hooks/useFormat';
import type { TransactionResponse } from '../../../services/api/generated';
import { formatAccountNumber } from '../shared/formatAccountNumber';

/** The badge wraps below the heading when that would be narrower than this at a font scale of 1. */
const MIN_HEADING_WIDTH = 140;

type TransferCardProps = { topup: TransactionResponse; hasAmountRow?: boolean; action?: ReactNode };

export function TransferCard({ topup, hasAmountRow = false, action }: TransferCardProps) {
  const { t } = useTranslation();
  const { formatRupiah, formatDayTime } = useFormat();
  const fontScale = useFontScale();
  const { accountNumber, expiresAt } = topup;
  const amount = formatRupiah(topup.amount);
  return (
    <Card variant="highlighted">
      <Row isWrapping>
        <Column style={{ flexGrow: 1, flexShrink: 1, flexBasis: MIN_HEADING_WIDTH * fontScale }}>
          <Text role="heading" variant="strong">
            {t('wallet.transfer.heading', { amount, bank: topup.bankName })}
          </Text>
        </Column>
        <Badge label={t('wallet.transaction.states.pending')} tone="warning" isOnTint />
      </Row>
      <Card isDivided gap="sm" padding="md">
        {accountNumber ? (
          <CopyRow
            label={t('wallet.transfer.accountNumber')}
            value={formatAccountNumber(accountNumber)}
            copyValue={accountNumber}
          />
        ) : null}
        {hasAmountRow && <CopyRow label={t('wallet.amount')} value={amount} copyValue={String(topup.amount)} />}
        <CopyRow label={t('wallet.transfer.reference')} value={topup.reference} />
      </Card>
      <Row>
        <Column flex={1}>
          {expiresAt ? (
            <Footnote
              icon="time-outline"
              message={t('wallet.transfer.deadline', { time: formatDayTime(expiresAt, { isMidSentence: true }) })}
            />
          ) : null}
        </Column>
        {action}
      </Row>
    </Card>
  );
}
