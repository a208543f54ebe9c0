import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { Row } from '../primitives/Flex';
import { useIsLargeText } from '../primitives/FontScaleLimit';

const MIN_BUTTON_WIDTH = 120;

/** Lays out buttons at equal widths. With large text, each takes its label's width and wraps if that does not fit. */
export function ButtonRow({ children }: { children: ReactNode }) {
  const flexBasis = useIsLargeText() ? 'auto' : MIN_BUTTON_WIDTH;
  const cellStyle = { flexGrow: 1, flexShrink: 1, flexBasis } as const;
  return (
    <Row align="flex-start" isWrapping>
      {Children.map(children, (child) => (child ? <View style={cellStyle}>{child}</View> : null))}
    </Row>
  );
}
