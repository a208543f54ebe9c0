import { Column, Illustration, WashingMachine } from '../../../components';
import { PHASES, type OrderPhase } from './phases';

/** Gives the washing machine the same height as an `Illustration` of equal `width`. */
const MACHINE_WIDTH_RATIO = 0.78;

export function PhaseIllustration({ phase, width }: { phase: OrderPhase; width: number }) {
  if (phase !== 'washing') return <Illustration name={PHASES[phase].illustration} width={width} hasBackdrop={false} />;
  return (
    <Column align="center" style={{ width }}>
      <WashingMachine width={width * MACHINE_WIDTH_RATIO} isSpinning />
    </Column>
  );
}
