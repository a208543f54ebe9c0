import { useAnnouncement } from '../feedback/useAnnouncement';
import { Row } from '../primitives/Flex';
import { InlineIcon } from '../primitives/InlineIcon';
import { Text } from '../primitives/Text';

export function FieldError({ message }: { message: string }) {
  useAnnouncement(message);
  return (
    <Row gap="xs" align="flex-start">
      <InlineIcon name="alert-circle" color="danger" textVariant="caption" />
      <Text role="alert" variant="caption" color="danger">
        {message}
      </Text>
    </Row>
  );
}
