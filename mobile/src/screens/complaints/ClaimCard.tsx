import { useTranslation } from 'react-i18next';

import { Card, Column, FieldError, Footnote, KeyValueRow, QueryView, SwitchRow } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { useClaimEligibility } from '../../queries/complaints';
import type { ClaimEligibilityResponse, ComplaintCategory } from '../../services/api/generated';
import { ClaimCardSkeleton } from './ComplaintFormSkeleton';

/** Claimable whenever any category is, so its refusal applies to the order as a whole. */
const BROADEST_CATEGORY = 'loss';

type ClaimCardProps = {
  orderId: string;
  category: ComplaintCategory | null;
  value: boolean;
  onChange: (isClaim: boolean) => void;
  error?: string;
};

function findRefusal({ refusals }: ClaimEligibilityResponse, category: ComplaintCategory): string | undefined {
  return refusals.find((refusal) => refusal.category === category)?.message;
}

function ClaimTerms({ eligibility: { remainingPayout, deadline } }: { eligibility: ClaimEligibilityResponse }) {
  const { t } = useTranslation();
  const { formatRupiah, formatDayTime, formatDurationFromNow } = useFormat();
  return (
    <Column gap="sm">
      <KeyValueRow label={t('complaints.claim.limit')} value={formatRupiah(remainingPayout)} />
      {deadline ? (
        <KeyValueRow
          label={t('complaints.claim.timeLeft')}
          hint={t('complaints.claim.deadline', { time: formatDayTime(deadline, { isMidSentence: true }) })}
          value={formatDurationFromNow(deadline)}
        />
      ) : (
        <Footnote icon="time-outline" message={t('complaints.claim.untilDelivery')} />
      )}
    </Column>
  );
}

/** A switch that is on stays on when `category` becomes unclaimable, so that a claim never turns into a complaint unnoticed. */
export function ClaimCard({ orderId, category, value, onChange, error }: ClaimCardProps) {
  const { t } = useTranslation();
  return (
    <QueryView query={useClaimEligibility(orderId)} skeleton={<ClaimCardSkeleton />} isInline>
      {(eligibility) => {
        const refusal = findRefusal(eligibility, category ?? BROADEST_CATEGORY);
        const disabledReason = value ? undefined : refusal;
        const errorMessage = value ? (refusal ?? error) : undefined;
        return (
          <Card variant={value ? 'highlighted' : 'plain'}>
            <SwitchRow
              icon="shield-checkmark"
              tone={refusal ? 'muted' : 'success'}
              title={t('complaints.kinds.claim')}
              subtitle={disabledReason ?? t('complaints.claim.hint')}
              value={value}
              onValueChange={onChange}
              isDisabled={disabledReason !== undefined}
            />
            {errorMessage ? <FieldError message={errorMessage} /> : null}
            {!findRefusal(eligibility, BROADEST_CATEGORY) && <ClaimTerms eligibility={eligibility} />}
          </Card>
        );
      }}
    </QueryView>
  );
}
