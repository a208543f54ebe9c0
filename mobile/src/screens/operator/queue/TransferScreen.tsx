import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Badge,
  Button,
  Card,
  Column,
  Footer,
  FooterSkeleton,
  QueryView,
  Row,
  Screen,
  ScrollBody,
  StackHeader,
  Text,
} from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import type { ScreenProps } from '../../../navigation/types';
import { invalidateTags } from '../../../queries/queryClient';
import { useLatestDecision, useTransfer, type DecisionName } from '../../../queries/queue';
import type { OperatorTransactionResponse } from '../../../services/api/generated';
import { joinDetails } from '../../../utils/joinDetails';
import { TONE_BY_STATE } from '../../wallet/history/transactionStyle';
import { useTransactionText } from '../../wallet/history/useTransactionText';
import { PartyRow } from '../PartyRow';
import { DecisionButtons } from './DecisionButtons';
import { DecisionNotice } from './DecisionNotice';
import { DecisionSheet } from './DecisionSheet';
import { TransferSkeleton } from './queueSkeletons';
import { TransferDetails } from './TransferDetails';

type TransferProps = { transfer: OperatorTransactionResponse };

function TransferSummary({ transfer }: TransferProps) {
  const { formatRupiah } = useFormat();
  const text = useTransactionText(transfer);
  return (
    <Card isDivided>
      <Column>
        <Row justify="space-between" isWrapping>
          <Text color="textMuted">{joinDetails(text.title, text.source)}</Text>
          <Badge tone={TONE_BY_STATE[transfer.state]} label={text.state} />
        </Row>
        <Text variant="display" numberOfLines={1} adjustsFontSizeToFit>
          {formatRupiah(transfer.amount)}
        </Text>
      </Column>
      <PartyRow party={transfer.user} />
    </Card>
  );
}

function TransferActions({ transfer }: TransferProps) {
  const { t } = useTranslation();
  const [decisionName, setDecisionName] = useState<DecisionName | null>(null);
  return (
    <>
      {transfer.state === 'pending' && transfer.method === 'bank_transfer' && (
        <Footer>
          <DecisionButtons kind={transfer.type === 'topup' ? 'topup' : 'withdrawal'} onSelect={setDecisionName} />
        </Footer>
      )}
      {transfer.canCreditLate && (
        <Footer>
          <Button
            label={t('operator.transfer.creditLate')}
            onPress={() => setDecisionName('creditLateTopup')}
            requiresConnection
          />
        </Footer>
      )}
      {decisionName && (
        <DecisionSheet
          decision={{ name: decisionName, subjectId: transfer.id, userName: transfer.user.name, transfer }}
          onClose={() => setDecisionName(null)}
        />
      )}
    </>
  );
}

export function TransferScreen({ route }: ScreenProps<'Transfer'>) {
  const { t } = useTranslation();
  const decision = useLatestDecision(route.params.transferId);
  return (
    <Screen header={<StackHeader title={t('wallet.transaction.title')} />}>
      <QueryView
        query={useTransfer(route.params.transferId)}
        skeleton={<TransferSkeleton />}
        footerSkeleton={<FooterSkeleton buttonCount={2} />}
      >
        {(transfer) => (
          <>
            <ScrollBody onRefresh={() => invalidateTags('queue')}>
              {decision && <DecisionNotice decision={decision} />}
              <TransferSummary transfer={transfer} />
              <TransferDetails transfer={transfer} />
            </ScrollBody>
            <TransferActions transfer={transfer} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
