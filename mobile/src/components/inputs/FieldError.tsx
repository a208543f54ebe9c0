import { Row } from '../primitives/Flex';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';

export function FieldError({ message }: { message: string }) {
  return (
    <Row gap="xs" align="flex-start">
      <Icon name="alert-circle" size={16} color="danger" />
      <Text role="alert" aria-live="polite" variant="caption" color="danger">
        {message}
      </Text>
    </Row>
  );
}
