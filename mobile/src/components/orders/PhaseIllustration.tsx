import { Illustration } from '../illustrations/Illustration';
import { WashingMachine } from '../illustrations/WashingMachine';
import { Column } from '../primitives/Flex';
import { useIsLargeText } from '../primitives/FontScaleLimit';
import { PHASES, type OrderPhase } from './phases';

/** Gives the washing machine the same height as an `Illustration` of equal `width`. */
const MACHINE_WIDTH_RATIO = 0.78;

/** Renders nothing beside large text, which needs the illustration's width. */
export function PhaseIllustration({ phase, width }: { phase: OrderPhase; width: number }) {
  if (useIsLargeText()) return null;
  if (phase !== 'washing') return <Illustration name={PHASES[phase].illustration} width={width} hasBackdrop={false} />;
  return (
    <Column align="center" style={{ width }}>
      <WashingMachine width={width * MACHINE_WIDTH_RATIO} isSpinning />
    </Column>
  );
}
