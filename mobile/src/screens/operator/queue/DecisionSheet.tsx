import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet, ReasonSheet, showSuccessToast, TextField } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { useDecision, type DecisionName } from '../../../queries/queue';
import type { TransactionResponse } from '../../../services/api/generated';
import { PayeeCard } from './PayeeCard';

const REASON_KEYS = {
  rejectTopup: ['operator.decisions.rejectTopup.notReceived', 'operator.decisions.rejectTopup.wrongAmount'],
  rejectWithdrawal: [
    'operator.decisions.rejectWithdrawal.wrongAccount',
    'operator.decisions.rejectWithdrawal.wrongHolder',
  ],
  rejectApplication: [
    'operator.decisions.rejectApplication.incomplete',
    'operator.decisions.rejectApplication.unreachable',
  ],
} as const;

export type PendingDecision = {
  name: DecisionName;
  subjectId: string;
  userName: string;
  transfer: TransactionResponse | null;
};

type DecisionSheetProps = { decision: PendingDecision; onClose: () => void };

function isRejection(name: DecisionName): name is keyof typeof REASON_KEYS {
  return name in REASON_KEYS;
}

/** Open while mounted. Mount it outside the list, whose rows are recycled and can disappear at any time. */
export function DecisionSheet({ decision: { name, subjectId, userName, transfer }, onClose }: DecisionSheetProps) {
  const { t } = useTranslation();
  const { formatRupiah } = useFormat();
  const [approvalNote, setApprovalNote] = useState('');
  const mutation = useDecision(name, subjectId);
  const textValues = {
    name: userName,
    amount: transfer && formatRupiah(transfer.amount),
    reference: transfer?.reference,
    bank: transfer?.bankName,
  };
  const sheetProps = {
    isVisible: true,
    onClose,
    title: t(`operator.decisions.${name}.title`, textValues),
    message: t(`operator.decisions.${name}.message`, textValues),
    confirmLabel: t(`operator.decisions.${name}.confirm`),
    isPending: mutation.isPending,
    error: mutation.error,
  };

  function submitDecision(note: string): void {
    mutation.mutate(note, {
      onSuccess() {
        onClose();
        showSuccessToast(t(`operator.decisions.${name}.done`));
      },
    });
  }

  if (isRejection(name)) {
    const reasons = REASON_KEYS[name].map((key) => t(key));
    return <ReasonSheet {...sheetProps} reasons={reasons} onConfirm={submitDecision} isDestructive />;
  }
  return (
    <ConfirmSheet
      {...sheetProps}
      onConfirm={() => submitDecision(approvalNote)}
      hasUnsavedInput={approvalNote !== ''}
      hasCancelButton={false}
    >
      {transfer?.type === 'withdrawal' && <PayeeCard withdrawal={transfer} />}
      <TextField
        label={t(`operator.decisions.${name}.note`, textValues)}
        value={approvalNote}
        onChangeText={setApprovalNote}
      />
    </ConfirmSheet>
  );
}
