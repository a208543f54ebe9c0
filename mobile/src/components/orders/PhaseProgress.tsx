import { useTranslation } from 'react-i18next';

import { StepProgress } from '../display/StepProgress';
import { PHASES, STEPS, type OrderPhase } from './phases';

type PhaseProgressProps = { phase: OrderPhase; hasLabels?: boolean; isOnHeader?: boolean };

export function PhaseProgress({ phase, ...progressProps }: PhaseProgressProps) {
  const { t } = useTranslation();
  const currentStep = PHASES[phase].step;
  if (!currentStep) return null;
  return (
    <StepProgress
      labels={STEPS.map((step) => t(`orders.steps.${step}`))}
      currentIndex={phase === 'completed' ? STEPS.length : STEPS.indexOf(currentStep)}
      {...progressProps}
    />
  );
}
