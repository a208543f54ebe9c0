import { ChipRowSkeleton, SectionLabelSkeleton, SkeletonCard } from '../../../components';
import { LoadSkeleton } from '../booking/OrderFormSkeleton';

export function OffersSkeleton() {
  return [0, 1, 2].map((index) => <SkeletonCard key={index} lineCount={3} />);
}

/** The service chips, the load and the sort chips above the offers. */
export function CompareSkeleton() {
  return (
    <>
      <ChipRowSkeleton />
      <LoadSkeleton />
      <SectionLabelSkeleton width="20%" />
      <ChipRowSkeleton />
      <OffersSkeleton />
    </>
  );
}
