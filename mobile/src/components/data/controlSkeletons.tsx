import type { DimensionValue } from 'react-native';

import { radii, sizes, typography, type ColorName, type TextVariant } from '../../constants/theme';
import { Card } from '../display/Card';
import { SectionRow } from '../display/Section';
import { Footer } from '../layout/Footer';
import { Column, Row } from '../primitives/Flex';
import { useFontScale } from '../primitives/FontScaleLimit';
import { CircleSkeleton, Skeleton, SkeletonRow } from './Skeleton';

type TextSkeletonProps = { variant?: TextVariant; width: DimensionValue; color?: ColorName };
type ButtonsSkeletonProps = { count?: number; height?: number; radius?: number };

/** Occupies the height of one line of `variant` text. */
export function TextSkeleton({ variant = 'body', width, color }: TextSkeletonProps) {
  const fontScale = useFontScale();
  const { fontSize, lineHeight } = typography[variant];
  return (
    <Column justify="center" style={{ width, height: lineHeight * fontScale }}>
      <Skeleton height={(fontSize - 2) * fontScale} color={color} />
    </Column>
  );
}

export function BadgeSkeleton() {
  return <Skeleton width={80} height={25} radius={radii.full} />;
}

/** A title beside its badge, above a line of `subtitleVariant` text. */
export function TitleSkeleton({ subtitleVariant }: { subtitleVariant: TextVariant }) {
  return (
    <Column gap="xs">
      <Row justify="space-between">
        <TextSkeleton variant="title" width="55%" />
        <BadgeSkeleton />
      </Row>
      <TextSkeleton variant={subtitleVariant} width="65%" />
    </Column>
  );
}

export function SectionLabelSkeleton({ width = '35%' }: { width?: DimensionValue }) {
  return (
    <SectionRow>
      <TextSkeleton variant="overline" width={width} />
    </SectionRow>
  );
}

export function FieldSkeleton({ height = sizes.field, hasHint = false }: { height?: number; hasHint?: boolean }) {
  return (
    <Column style={{ gap: 6 }}>
      <TextSkeleton width="35%" />
      <Skeleton height={height} radius={radii.field} />
      {hasHint && <TextSkeleton variant="caption" width="70%" />}
    </Column>
  );
}

export function ChipsSkeleton({ widths }: { widths: number[] }) {
  return (
    <Row isWrapping>
      {widths.map((width, index) => (
        <Skeleton key={index} width={width} height={sizes.touchTarget} radius={radii.full} />
      ))}
    </Row>
  );
}

/** Buttons, chips or tiles of equal width that fill one row. */
export function ButtonsSkeleton({ count = 1, height = sizes.button, radius = radii.full }: ButtonsSkeletonProps) {
  return (
    <Row>
      {Array.from({ length: count }, (_, index) => (
        <Column key={index} flex={1}>
          <Skeleton height={height} radius={radius} />
        </Column>
      ))}
    </Row>
  );
}

export function ChipRowSkeleton() {
  return <ButtonsSkeleton count={3} height={sizes.touchTarget} />;
}

export function StepProgressSkeleton({ stepCount, color }: { stepCount: number; color?: ColorName }) {
  return (
    <Row gap="xs">
      {Array.from({ length: stepCount }, (_, index) => (
        <Column key={index} flex={1} gap="sm" align="center">
          <Skeleton height={5} color={color} />
          <TextSkeleton variant="caption" width="50%" color={color} />
        </Column>
      ))}
    </Row>
  );
}

export function KeyValueRowsSkeleton({ count }: { count: number }) {
  return (
    <Column gap="sm">
      {Array.from({ length: count }, (_, index) => (
        <Row key={index} justify="space-between">
          <TextSkeleton width={index % 2 === 0 ? '40%' : '30%'} />
          <TextSkeleton width="25%" />
        </Row>
      ))}
    </Column>
  );
}

/** A list row that starts with an avatar or an icon circle. */
export function IconRowSkeleton() {
  return <SkeletonRow leading={<CircleSkeleton />} trailing={null} />;
}

export function IconRowsSkeleton({ count }: { count: number }) {
  return (
    <Card isDivided>
      {Array.from({ length: count }, (_, index) => (
        <IconRowSkeleton key={index} />
      ))}
    </Card>
  );
}

export function FooterSkeleton({ buttonCount = 1, hasTotal = false }: { buttonCount?: number; hasTotal?: boolean }) {
  return (
    <Footer>
      <Row testID="footer-skeleton">
        {hasTotal && (
          <Column flex={1}>
            <TextSkeleton variant="caption" width="40%" />
            <TextSkeleton variant="title" width="70%" />
          </Column>
        )}
        {Array.from({ length: buttonCount }, (_, index) => (
          <Column key={index} flex={1}>
            <Skeleton height={sizes.button} radius={radii.full} />
          </Column>
        ))}
      </Row>
    </Footer>
  );
}
