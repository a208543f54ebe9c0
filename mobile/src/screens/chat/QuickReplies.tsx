import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '../../components';
import { spacing } from '../../constants/theme';
import type { Role } from '../../services/api/generated';

const CUSTOMER_REPLY_KEYS = ['onMyWay', 'atDoor', 'fiveMinutes', 'needLandmark', 'late'] as const;
const PARTNER_REPLY_KEYS = ['onMyWay', 'atShop', 'isBagReady', 'fiveMinutes', 'late'] as const;

export function QuickReplies({ peerRole, onSelect }: { peerRole: Role; onSelect: (body: string) => void }) {
  const { t } = useTranslation();
  const replyKeys = peerRole === 'partner' ? PARTNER_REPLY_KEYS : CUSTOMER_REPLY_KEYS;
  const replies = replyKeys.map((key) => t(`chat.quickReplies.${key}`));
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {replies.map((reply) => (
        <Chip key={reply} label={reply} onPress={() => onSelect(reply)} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginHorizontal: -spacing.gutter },
  content: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
});
