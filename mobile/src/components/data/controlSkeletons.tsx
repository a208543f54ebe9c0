import type { DimensionValue } from 'react-native';

import { radii, sizes, spacing, typography, type TextVariant } from '../../constants/theme';
import { Footer } from '../layout/Footer';
import { Column, Row } from '../primitives/Flex';
import { useFontScale } from '../primitives/FontScaleLimit';
import { Skeleton } from './Skeleton';

/** Takes the height of one line of `variant` text. */
export function TextSkeleton({ width, variant = 'body' }: { width: DimensionValue; variant?: TextVariant }) {
  const fontScale = useFontScale();
  const { fontSize, lineHeight } = typography[variant];
  return (
    <Column justify="center" style={{ width, height: lineHeight * fontScale }}>
      <Skeleton height={(fontSize - 2) * fontScale} />
    </Column>
  );
}

export function SectionLabelSkeleton({ width = '35%' }: { width?: DimensionValue }) {
  return (
    <Column style={{ marginTop: spacing.xs, marginBottom: -spacing.xs }}>
      <TextSkeleton variant="overline" width={width} />
    </Column>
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

export function FooterSkeleton({ buttonCount = 1 }: { buttonCount?: number }) {
  return (
    <Footer>
      <Row>
        {Array.from({ length: buttonCount }, (_, index) => (
          <Column key={index} flex={1}>
            <Skeleton height={sizes.button} radius={radii.full} />
          </Column>
        ))}
      </Row>
    </Footer>
  );
}
