import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Column, IconCircle, Row, Text, Touchable } from '../../components';
import { radii, typography } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import { createStyles } from '../../hooks/useTheme';
import type { NotificationResponse } from '../../services/api/generated';
import { insertWordJoiners } from '../../utils/insertWordJoiners';
import { getNotificationIcon } from './notificationIcons';

type NotificationRowProps = { notification: NotificationResponse; onPress: () => void };

export function NotificationRow({ notification, onPress }: NotificationRowProps) {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  const styles = useStyles();
  const { title, body, read } = notification;
  const time = formatTime(notification.createdAt);
  const summary = `${title}, ${body}, ${time}`;

  return (
    <Touchable aria-label={read ? summary : `${t('notifications.unread')}: ${summary}`} onPress={onPress}>
      <Row gap="md" align="flex-start">
        <IconCircle name={getNotificationIcon(notification)} tone={read ? 'neutral' : 'warning'} />
        <Column flex={1}>
          <Row align="flex-start" justify="space-between">
            <Text variant={read ? 'body' : 'bodyStrong'} numberOfLines={4}>
              {title}
            </Text>
            <Row gap="xs" style={styles.time}>
              <Text variant="caption" color="textMuted">
                {time}
              </Text>
              {!read && <View style={styles.unreadDot} />}
            </Row>
          </Row>
          <Text variant="caption" color="textMuted">
            {insertWordJoiners(body)}
          </Text>
        </Column>
      </Row>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  time: { minHeight: typography.body.lineHeight },
  unreadDot: { width: 8, height: 8, borderRadius: radii.full, backgroundColor: colors.accentStrong },
}));
