import { useTranslation } from 'react-i18next';

import { StepProgress } from '../../../components';
import type { Leg, ServiceUnit } from '../../../services/api/generated';
import type { JobPhase } from '../shared/jobPhase';

type Step = 'ride' | 'weigh' | 'payment' | 'dropOff' | 'collect' | 'deliver';

const STEPS_BY_LEG: Record<Leg, Step[]> = {
  pickup: ['ride', 'weigh', 'payment', 'dropOff'],
  return: ['collect', 'ride', 'deliver'],
};

const STEP_BY_PHASE: Record<JobPhase, Step> = {
  to_pickup: 'ride',
  at_pickup: 'weigh',
  approval_pending: 'weigh',
  reweigh_requested: 'weigh',
  payment_due: 'payment',
  payment_pending: 'payment',
  payment_failed: 'payment',
  to_drop_off: 'dropOff',
  to_collection: 'collect',
  to_delivery: 'ride',
  at_delivery: 'deliver',
  delivery_failed: 'deliver',
};

export function JobProgress({ leg, phase, unit }: { leg: Leg; phase: JobPhase; unit: ServiceUnit }) {
  const { t } = useTranslation();
  const steps = STEPS_BY_LEG[leg];
  return (
    <StepProgress
      labels={steps.map((step) => t(step === 'weigh' ? `courier.measuring.${unit}.verb` : `courier.steps.${step}`))}
      currentIndex={steps.indexOf(STEP_BY_PHASE[phase])}
      hasLabels
    />
  );
}
