import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';

import { useIsOnline } from '../../hooks/useIsOnline';
import { useMarkMessagesRead } from '../../queries/chat';
import type { ChatMessageResponse } from '../../services/api/generated';

/** Marks the `messages` from `peerId`, given newest first, as read while the screen is visible. */
export function useReadReceipt(messages: ChatMessageResponse[], peerId: string): void {
  const isScreenFocused = useIsFocused();
  const isAppActive = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const isOnline = useIsOnline();
  const { mutate: markMessagesRead } = useMarkMessagesRead();
  const canReport = isScreenFocused && isAppActive && isOnline;
  const lastUnreadId = messages.find((message) => message.senderId === peerId && !message.readAt)?.id;

  useEffect(() => {
    if (canReport && lastUnreadId) markMessagesRead(lastUnreadId);
  }, [canReport, lastUnreadId, markMessagesRead]);
}
