import { useNavigation } from '@react-navigation/native';

import { storeTransaction } from '../../../queries/wallet';
import type { TransactionResponse } from '../../../services/api/generated';

export function useOpenTransaction(transaction: TransactionResponse): () => void {
  const navigation = useNavigation();
  return () => {
    storeTransaction(transaction);
    navigation.navigate('TransactionDetail', { transactionId: transaction.id });
  };
}
