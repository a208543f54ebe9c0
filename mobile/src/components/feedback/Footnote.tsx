import type { ColorName } from '../../constants/theme';
import { Row } from '../primitives/Flex';
import type { IconName } from '../primitives/Icon';
import { InlineIcon } from '../primitives/InlineIcon';
import { Text } from '../primitives/Text';

type FootnoteProps = { icon: IconName; message: string; color?: ColorName; numberOfLines?: number };

export function Footnote({ icon, message, color = 'textMuted', numberOfLines }: FootnoteProps) {
  return (
    <Row align="flex-start">
      <InlineIcon name={icon} color={color} textVariant="caption" />
      <Text variant="caption" color={color} numberOfLines={numberOfLines}>
        {message}
      </Text>
    </Row>
  );
}
