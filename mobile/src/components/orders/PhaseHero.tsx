import { useWindowDimensions } from 'react-native';

import { StepProgressSkeleton, TextSkeleton } from '../data/controlSkeletons';
import { CircleSkeleton } from '../data/Skeleton';
import { ILLUSTRATION_ASPECT_RATIO } from '../illustrations/Illustration';
import { Column, Row } from '../primitives/Flex';
import { Text } from '../primitives/Text';
import { PhaseIllustration } from './PhaseIllustration';
import { PhaseProgress } from './PhaseProgress';
import { STEPS, type PhaseDescription } from './phases';

const ILLUSTRATION_WIDTH_RATIO = 0.4;
const MAX_ILLUSTRATION_WIDTH = 180;

function useIllustrationWidth(): number {
  return Math.min(useWindowDimensions().width * ILLUSTRATION_WIDTH_RATIO, MAX_ILLUSTRATION_WIDTH);
}

export function PhaseHero({ phase, title, message }: PhaseDescription) {
  const illustrationWidth = useIllustrationWidth();
  return (
    <>
      <Row gap="xs">
        <Column flex={1} gap="xs">
          <Text role="heading" variant="title" color="onPrimary">
            {title}
          </Text>
          <Text color="onPrimaryMuted" numberOfLines={4}>
            {message}
          </Text>
        </Column>
        <PhaseIllustration phase={phase} width={illustrationWidth} />
      </Row>
      <PhaseProgress phase={phase} hasLabels isOnHeader />
    </>
  );
}

export function PhaseHeroSkeleton() {
  const illustrationWidth = useIllustrationWidth();
  return (
    <>
      <Row gap="xs">
        <Column flex={1} gap="xs">
          <TextSkeleton variant="title" width="85%" color="onPrimaryFill" />
          <TextSkeleton width="65%" color="onPrimaryFill" />
        </Column>
        <Column align="center" style={{ width: illustrationWidth }}>
          <CircleSkeleton size={illustrationWidth / ILLUSTRATION_ASPECT_RATIO} color="onPrimaryFill" />
        </Column>
      </Row>
      <StepProgressSkeleton stepCount={STEPS.length} color="onPrimaryFill" />
    </>
  );
}
