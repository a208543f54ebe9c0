import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { Row } from '../primitives/Flex';
import { useFontScale } from '../primitives/FontScaleLimit';

const MIN_BUTTON_WIDTH = 120;

/** Lays out buttons at equal widths, and stacks them when the font scale leaves too little width. */
export function ButtonRow({ children }: { children: ReactNode }) {
  const fontScale = useFontScale();
  const cellStyle = { flexGrow: 1, flexShrink: 1, flexBasis: MIN_BUTTON_WIDTH * fontScale };
  return (
    <Row align="flex-start" isWrapping>
      {Children.map(children, (child) => (child ? <View style={cellStyle}>{child}</View> : null))}
    </Row>
  );
}
