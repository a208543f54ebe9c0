import { useAnnouncement } from '../feedback/useAnnouncement';
import { Row } from '../primitives/Flex';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';

export function FieldError({ message }: { message: string }) {
  useAnnouncement(message);
  return (
    <Row gap="xs" align="flex-start">
      <Icon name="alert-circle" size={16} color="danger" />
      <Text role="alert" variant="caption" color="danger">
        {message}
      </Text>
    </Row>
  );
}
