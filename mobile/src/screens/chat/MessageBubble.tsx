import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Row, Text } from '../../components';
import { PhotoThumbnail } from '../../components/photos/PhotoThumbnail';
import { radii, spacing } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import { createStyles } from '../../hooks/useTheme';
import type { MessageRow } from './messageRows';

const PHOTO_BUBBLE_WIDTH = 232;
const PHOTO_HEIGHT = 168;

function DeliveryStatus({ row: { status, sentAt } }: { row: MessageRow }) {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  if (status === 'failed' || status === 'rejected') return null;
  return (
    <Row gap="xs" justify="flex-end">
      <Text variant="caption" color={status === 'received' ? 'textMuted' : 'onPrimaryMuted'}>
        {status === 'sending' ? t('chat.status.sending') : formatTime(sentAt)}
      </Text>
      {status === 'sending' && <Icon name="time-outline" size={14} color="onPrimaryMuted" />}
      {(status === 'sent' || status === 'read') && (
        <View accessible role="img" aria-label={t(`chat.status.${status}`)}>
          <Icon
            name={status === 'read' ? 'checkmark-done' : 'checkmark'}
            size={16}
            color={status === 'read' ? 'accent' : 'onPrimaryMuted'}
          />
        </View>
      )}
    </Row>
  );
}

export function MessageBubble({ row, peerName }: { row: MessageRow; peerName: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { body, imageUrl, localImageUri } = row;
  const isOwn = row.status !== 'received';

  return (
    <View
      style={[
        styles.bubble,
        isOwn ? styles.own : styles.received,
        Boolean(imageUrl ?? localImageUri) && styles.withPhoto,
      ]}
    >
      {imageUrl ? <PhotoThumbnail url={imageUrl} width="100%" height={PHOTO_HEIGHT} /> : null}
      {localImageUri ? (
        <Image source={localImageUri} accessibilityLabel={t('chat.photo')} style={styles.localPhoto} />
      ) : null}
      <View style={styles.content}>
        {body ? (
          <Text
            selectable
            aria-label={`${isOwn ? t('chat.you') : peerName}: ${body}`}
            color={isOwn ? 'onPrimary' : 'text'}
            style={styles.body}
          >
            {body}
          </Text>
        ) : null}
        <DeliveryStatus row={row} />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bubble: { maxWidth: '82%', padding: spacing.xs, borderRadius: radii.card, borderWidth: 1 },
  own: {
    alignSelf: 'flex-end',
    borderBottomRightRadius: spacing.xs,
    borderColor: colors.primary,
    backgroundColor: colors.primary,
  },
  received: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: spacing.xs,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  withPhoto: { width: PHOTO_BUBBLE_WIDTH },
  localPhoto: { height: PHOTO_HEIGHT, borderRadius: radii.field },
  content: { paddingHorizontal: 10, paddingVertical: spacing.xs },
  body: { fontSize: 15, lineHeight: 22 },
}));
