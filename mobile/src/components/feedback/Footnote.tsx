import type { ColorName } from '../../constants/theme';
import { Row } from '../primitives/Flex';
import { Icon, type IconName } from '../primitives/Icon';
import { Text } from '../primitives/Text';

type FootnoteProps = { icon: IconName; message: string; color?: ColorName };

export function Footnote({ icon, message, color = 'textMuted' }: FootnoteProps) {
  return (
    <Row align="flex-start">
      <Icon name={icon} size={16} color={color} />
      <Text variant="caption" color={color}>
        {message}
      </Text>
    </Row>
  );
}
