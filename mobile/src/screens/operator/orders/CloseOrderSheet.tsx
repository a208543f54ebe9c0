import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, RadioRow, ReasonSheet } from '../../../components';
import { FieldError } from '../../../components/inputs/FieldError';
import { useIsLargeText } from '../../../components/primitives/FontScaleLimit';
import type { ConfirmSheetProps } from '../../../components/sheets/ConfirmSheet';
import type { CloseRequest } from '../../../services/api/generated';

const CLOSE_REASONS = ['returned_unwashed', 'returned_unpaid', 'lost'] as const;

type CloseOrderSheetProps = Pick<ConfirmSheetProps, 'isVisible' | 'onClose' | 'isPending' | 'error'> & {
  isPaid: boolean;
  onConfirm: (request: CloseRequest) => void;
};

export function CloseOrderSheet({ isPaid, onConfirm, ...sheetProps }: CloseOrderSheetProps) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const [closeReason, setCloseReason] = useState<CloseRequest['closeReason'] | null>(null);
  const [isSubmitted, setIsSubmitted] = useState(false);
  // A selected reason stays listed if the payment arrives while the sheet is open.
  const closeReasons = CLOSE_REASONS.filter(
    (reason) => reason !== 'returned_unpaid' || !isPaid || reason === closeReason,
  );

  function submitNote(note: string): void {
    setIsSubmitted(true);
    if (closeReason) onConfirm({ closeReason, note });
  }

  return (
    <ReasonSheet
      {...sheetProps}
      title={t('operator.order.close.confirmTitle')}
      message={t(isPaid ? 'operator.order.close.message' : 'operator.order.close.unpaidMessage')}
      fieldLabel={t('operator.order.close.note')}
      confirmLabel={t('operator.order.close.confirm')}
      onConfirm={submitNote}
      isDestructive
    >
      <Column role="radiogroup" gap={isLargeText ? 'lg' : 'none'}>
        {closeReasons.map((reason) => (
          <RadioRow
            key={reason}
            title={t(`operator.order.close.reasons.${reason}`)}
            isSelected={reason === closeReason}
            onPress={() => setCloseReason(reason)}
          />
        ))}
        {isSubmitted && !closeReason && <FieldError message={t('common.reason.choiceRequired')} />}
      </Column>
    </ReasonSheet>
  );
}
