import { StyleSheet } from 'react-native';

import { Column, ListRow, Text } from '../../../components';
import { useIsLargeText } from '../../../components/primitives/FontScaleLimit';
import { useIsNarrowWindow } from '../../../components/primitives/useIsNarrowWindow';
import { useFormat } from '../../../hooks/useFormat';
import type { TransactionResponse } from '../../../services/api/generated';
import { getAmountColor, ICON_BY_TYPE, TONE_BY_STATE } from './transactionStyle';
import { useOpenTransaction } from './useOpenTransaction';
import { useTransactionText } from './useTransactionText';

/** Wraps the amount below the title in every row, whatever the amount's width. */
const LARGE_TEXT_MIN_TITLE_WIDTH = 180;

export function TransactionRow({ transaction }: { transaction: TransactionResponse }) {
  const { formatTime } = useFormat();
  const text = useTransactionText(transaction);
  const openTransaction = useOpenTransaction(transaction);
  const isNarrowWindow = useIsNarrowWindow();
  const isLargeText = useIsLargeText();
  return (
    <ListRow
      icon={isNarrowWindow ? undefined : ICON_BY_TYPE[transaction.type]}
      title={text.title}
      subtitle={text.source}
      subtitleLines={2}
      minTitleWidth={isLargeText ? LARGE_TEXT_MIN_TITLE_WIDTH : undefined}
      onPress={openTransaction}
      trailing={
        <Column align={isLargeText ? 'flex-start' : 'flex-end'}>
          <Text
            variant="bodyStrong"
            color={getAmountColor(transaction)}
            style={transaction.state === 'rejected' && styles.rejected}
          >
            {text.amount}
          </Text>
          {/* A courier's pickup and return earnings for one order differ only by `createdAt`. */}
          {transaction.type === 'earning' && (
            <Text variant="caption" color="textMuted">
              {formatTime(transaction.createdAt)}
            </Text>
          )}
          {transaction.state !== 'done' && (
            <Text variant="captionStrong" color={TONE_BY_STATE[transaction.state]}>
              {text.state}
            </Text>
          )}
        </Column>
      }
    />
  );
}

const styles = StyleSheet.create({ rejected: { textDecorationLine: 'line-through' } });
