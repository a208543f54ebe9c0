import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Avatar,
  Button,
  Card,
  Column,
  Footnote,
  IconRowsSkeleton,
  QueryView,
  Row,
  SectionLabel,
  Text,
} from '../../../components';
import { PhotoThumbnail } from '../../../components/photos/PhotoThumbnail';
import { spacing } from '../../../constants/theme';
import { useFormat } from '../../../hooks/useFormat';
import { getPageItems } from '../../../queries/cursorQuery';
import { useTranscript } from '../../../queries/operatorOrders';
import type { TranscriptMessage } from '../../../services/api/generated';
import { NextPageButton } from '../NextPageButton';

const AVATAR_SIZE = 32;

function MessageRow({ message }: { message: TranscriptMessage }) {
  const { t } = useTranslation();
  const { formatDayTime } = useFormat();
  return (
    <Row align="flex-start">
      <Avatar name={message.senderName} size={AVATAR_SIZE} />
      <Column flex={1} gap="xs" align="flex-start">
        <Text variant="captionStrong" color="link">
          {t('operator.transcript.direction', {
            sender: message.senderName,
            role: t(`common.roles.${message.senderRole}`),
            recipient: message.recipientName,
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

function Messages({ orderId }: { orderId: string }) {
  const { t } = useTranslation();
  const query = useTranscript(orderId);
  const messages = getPageItems(query.data);
  return (
    <QueryView query={query} skeleton={<IconRowsSkeleton count={2} />} isInline>
      {() => (
        <Card isDivided>
          {messages.length === 0 && <Text color="textMuted">{t('operator.transcript.empty')}</Text>}
          {messages.map((message) => (
            <MessageRow key={message.id} message={message} />
          ))}
          {query.hasNextPage && <NextPageButton label={t('operator.transcript.more')} query={query} />}
        </Card>
      )}
    </QueryView>
  );
}

/** Requests the chats only after a press, because each reading is audited. */
export function Transcript({ orderId }: { orderId: string }) {
  const { t } = useTranslation();
  const [isRequested, setIsRequested] = useState(false);
  return (
    <>
      <SectionLabel title={t('operator.transcript.title')} />
      {isRequested ? (
        <Messages orderId={orderId} />
      ) : (
        <Card>
          <Footnote icon="lock-closed-outline" message={t('operator.transcript.notice')} />
          <Button
            variant="outline"
            size="small"
            icon="chatbubbles-outline"
            label={t('operator.transcript.read')}
            onPress={() => setIsRequested(true)}
            requiresConnection
          />
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({ bubble: { maxWidth: '100%', borderTopLeftRadius: spacing.xs } });
