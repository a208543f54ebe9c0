import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Avatar,
  Card,
  CircleSkeleton,
  Column,
  EmptyState,
  PagedList,
  Row,
  Screen,
  Skeleton,
  StackHeader,
  Text,
  TextSkeleton,
} from '../../../components';
import { PhotoThumbnail } from '../../../components/photos/PhotoThumbnail';
import { radii, spacing } from '../../../constants/theme';
import { useFormat } from '../../../hooks/useFormat';
import type { ScreenProps } from '../../../navigation/types';
import { useTranscript } from '../../../queries/operatorOrders';
import { useOrder } from '../../../queries/orders';
import type { OrderPartner, TranscriptMessage } from '../../../services/api/generated';

const AVATAR_SIZE = 32;

function MessageRow({ message, shop }: { message: TranscriptMessage; shop: OrderPartner | undefined }) {
  const { t } = useTranslation();
  const { formatDayTime } = useFormat();
  const senderShop = message.senderId === shop?.ownerUserId ? shop : null;
  const senderName = senderShop?.name ?? message.senderName;
  const recipientName = message.recipientId === shop?.ownerUserId ? shop.name : message.recipientName;
  return (
    <Row align="flex-start">
      <Avatar name={senderName} photoUrl={senderShop?.photoUrl} size={AVATAR_SIZE} isShop={senderShop !== null} />
      <Column flex={1} gap="xs" align="flex-start">
        <Text variant="captionStrong" color="link">
          {t('operator.transcript.direction', {
            sender: senderName,
            role: t(`common.roles.${message.senderRole}`),
            recipient: recipientName,
          })}
        </Text>
        <Card variant="muted" padding="md" gap="sm" style={styles.bubble}>
          {message.imageUrl ? <PhotoThumbnail url={message.imageUrl} /> : null}
          {message.body ? <Text selectable>{message.body}</Text> : null}
        </Card>
        <Text variant="caption" color="textMuted">
          {formatDayTime(message.sentAt)}
        </Text>
      </Column>
    </Row>
  );
}

function TranscriptSkeleton() {
  return (
    <Card isDivided>
      {Array.from({ length: 3 }, (_, index) => (
        <Row key={index} align="flex-start">
          <CircleSkeleton size={AVATAR_SIZE} />
          <Column flex={1} gap="xs">
            <TextSkeleton variant="caption" width="80%" />
            <Skeleton height={64} radius={radii.card} />
            <TextSkeleton variant="caption" width="25%" />
          </Column>
        </Row>
      ))}
    </Card>
  );
}

export function TranscriptScreen({ navigation, route }: ScreenProps<'Transcript'>) {
  const { t } = useTranslation();
  const { orderId, orderCode } = route.params;
  const shop = useOrder(orderId).data?.partner;
  return (
    <Screen header={<StackHeader title={t('operator.transcript.title')} subtitle={orderCode} />}>
      <PagedList
        query={useTranscript(orderId)}
        variant="rows"
        skeleton={<TranscriptSkeleton />}
        empty={
          <EmptyState
            illustration="chat"
            title={t('chat.empty.title')}
            message={t('operator.transcript.empty')}
            action={{ label: t('common.goBack'), onPress: navigation.goBack }}
          />
        }
        renderItem={(message) => <MessageRow message={message} shop={shop} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ bubble: { maxWidth: '100%', borderTopLeftRadius: spacing.xs } });
