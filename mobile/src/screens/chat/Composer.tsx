import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Footnote, IconButton, Row, Text } from '../../components';
import { PhotoSourceSheet } from '../../components/photos/PhotoSourceSheet';
import limits from '../../constants/limits.generated.json';
import { radii } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import { useCurrentUser } from '../../queries/session';
import type { ChatThreadResponse } from '../../services/api/generated';
import { EMPTY_DRAFT, useChatDraft } from '../../store/chatDrafts';
import { enqueueMessage } from '../../store/outbox';
import { MessageInput } from './MessageInput';
import { QuickReplies } from './QuickReplies';

type ComposerProps = { orderId: string; recipientId: string; thread: ChatThreadResponse | undefined };

function PhotoPreview({ uri, onRemove }: { uri: string; onRemove: () => void }) {
  const { t } = useTranslation();
  return (
    <Row gap="md">
      <Image source={uri} accessibilityLabel={t('chat.photo')} style={styles.photo} />
      <Text color="textMuted" style={styles.photoHint}>
        {t('chat.composer.photoReady')}
      </Text>
      <IconButton variant="plain" icon="close" label={t('chat.composer.removePhoto')} onPress={onRemove} />
    </Row>
  );
}

export function Composer({ orderId, recipientId, thread }: ComposerProps) {
  const { t } = useTranslation();
  const { formatDayTime, formatInteger } = useFormat();
  const { role } = useCurrentUser();
  const { draft, updateDraft } = useChatDraft(orderId, recipientId);
  const [isPhotoSheetVisible, setIsPhotoSheetVisible] = useState(false);
  const body = draft.body.trim();
  const isEmpty = !body && !draft.localImageUri;
  // The server enforces this limit; the check here keeps an overlong draft editable.
  const isTooLong = body.length > limits.maxLongTextLength;

  function sendDraft(): void {
    enqueueMessage(orderId, recipientId, { ...draft, body });
    updateDraft(EMPTY_DRAFT);
  }

  return (
    <>
      {thread?.closesAt ? (
        <Footnote
          icon="time-outline"
          message={t('chat.closesAt', { time: formatDayTime(thread.closesAt, { isMidSentence: true }) })}
        />
      ) : null}
      {role === 'courier' && isEmpty && thread?.closesAt === null && (
        <QuickReplies
          peerRole={thread.peer.role}
          onSelect={(reply) => enqueueMessage(orderId, recipientId, { body: reply, localImageUri: null })}
        />
      )}
      {draft.localImageUri ? (
        <PhotoPreview uri={draft.localImageUri} onRemove={() => updateDraft({ localImageUri: null })} />
      ) : null}
      {isTooLong && (
        <Footnote
          icon="alert-circle"
          color="danger"
          message={t('chat.composer.tooLong', {
            length: formatInteger(body.length),
            maxLength: formatInteger(limits.maxLongTextLength),
          })}
        />
      )}
      <Row align="flex-end">
        <IconButton
          icon="image-outline"
          label={t('chat.composer.addPhoto')}
          onPress={() => setIsPhotoSheetVisible(true)}
        />
        <MessageInput value={draft.body} onChangeText={(text) => updateDraft({ body: text })} />
        <IconButton
          variant="accent"
          icon="send"
          label={t('chat.composer.send')}
          isDisabled={isEmpty || isTooLong}
          onPress={sendDraft}
        />
      </Row>
      <PhotoSourceSheet
        isVisible={isPhotoSheetVisible}
        title={t('chat.composer.addPhoto')}
        onSelect={([uri = null]) => updateDraft({ localImageUri: uri })}
        onClose={() => setIsPhotoSheetVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  photo: { width: 64, height: 64, borderRadius: radii.field },
  photoHint: { flex: 1 },
});
