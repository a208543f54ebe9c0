import { useTranslation } from 'react-i18next';

import { Footer, OnlineButtonRow, ReasonSheet } from '../../../components';
import { useApproveCase, useRejectCase } from '../../../queries/queue';
import type { CaseResponse } from '../../../services/api/generated';
import { CreditSheet } from '../CreditSheet';
import { useActionSheet } from '../useActionSheet';

/** The sheets outlive the buttons, so that they can report a decision that another operator made first. */
export function CaseActions({ complaint: { id, kind, author, maxAmount, decidedAt } }: { complaint: CaseResponse }) {
  const { t } = useTranslation();
  const approval = useActionSheet(useApproveCase(), t(`operator.cases.approved.${kind}`));
  const rejection = useActionSheet(useRejectCase(), t('operator.cases.rejected'));
  const amountLabels = {
    claim: t('complaints.payout'),
    complaint: maxAmount > 0 ? t('operator.cases.optionalRefund') : undefined,
    problem_report: undefined,
  };
  return (
    <>
      {!decidedAt && (
        <Footer>
          <OnlineButtonRow
            buttons={[
              { variant: 'danger', label: t('operator.reject'), onPress: rejection.openSheet },
              { label: t(`operator.cases.approve.${kind}`), onPress: approval.openSheet },
            ]}
          />
        </Footer>
      )}
      <CreditSheet
        {...approval.sheetProps}
        title={t(`operator.cases.confirmApproval.${kind}`)}
        recipientName={author.name}
        amountLabel={amountLabels[kind]}
        maxAmount={maxAmount}
        confirmLabel={t(`operator.cases.confirmApproval.${kind}`)}
        onConfirm={(body) => approval.submitAction({ path: { id }, body })}
      />
      <ReasonSheet
        {...rejection.sheetProps}
        title={t('operator.cases.rejectTitle')}
        message={t('operator.cases.rejectMessage', { name: author.name })}
        confirmLabel={t('operator.cases.confirmRejection')}
        onConfirm={(note) => rejection.submitAction({ path: { id }, body: { note } })}
        isDestructive
      />
    </>
  );
}
