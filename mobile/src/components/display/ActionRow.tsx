import { useOfflineReason } from '../../hooks/useOfflineReason';
import { ListRow, type ListRowContent } from './ListRow';

type ActionRowProps = ListRowContent & { onPress: () => void; disabledReason?: string | null };

/** A row that starts a write. While offline or with a `disabledReason`, it is muted and displays the reason. */
export function ActionRow({ onPress, disabledReason, ...content }: ActionRowProps) {
  const reason = useOfflineReason() ?? disabledReason;
  if (reason) return <ListRow {...content} tone="muted" titleColor="textMuted" subtitle={reason} />;
  return <ListRow {...content} onPress={onPress} />;
}
