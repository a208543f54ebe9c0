import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon, IconButton, Row, Text, Touchable } from '../../components';
import { sizes, spacing } from '../../constants/theme';
import { removeOutboxEntry, retryOutbox } from '../../store/outbox';
import type { MessageRow } from './messageRows';

/** The retry control of a failed message, or the reason for a rejected one. */
export function MessageFailure({ row }: { row: MessageRow }) {
  const { t } = useTranslation();

  if (row.status === 'failed') {
    return (
      <Touchable aria-label={t('chat.status.failed')} onPress={retryOutbox} style={styles.retry}>
        <Row gap="xs">
          <Icon name="alert-circle" size={16} color="danger" />
          <Text variant="bodyStrong" color="danger">
            {t('chat.status.failed')}
          </Text>
        </Row>
      </Touchable>
    );
  }
  if (row.status !== 'rejected') return null;
  return (
    <Row gap="none" justify="flex-end">
      <Text role="alert" variant="caption" color="danger" align="right">
        {t('chat.status.rejected', { reason: row.rejectionReason })}
      </Text>
      <IconButton
        variant="plain"
        icon="trash-outline"
        label={t('common.delete')}
        onPress={() => removeOutboxEntry(row.clientId)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  retry: { alignSelf: 'flex-end', minHeight: sizes.touchTarget, paddingTop: spacing.sm, marginBottom: -spacing.sm },
});
