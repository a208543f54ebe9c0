import { ChatScreen } from '../../screens/chat/ChatScreen';
import { ChatThreadsScreen } from '../../screens/chat/ChatThreadsScreen';
import { NotificationsScreen } from '../../screens/notifications/NotificationsScreen';
import type { ScreenGroup } from '../types';

export type MessagingParamList = {
  Notifications: undefined;
  Chat: { orderId: string; recipientId: string };
  ChatThreads: { orderId: string };
};

export const messagingScreens: ScreenGroup = {
  Notifications: { component: NotificationsScreen, path: 'notifications' },
  Chat: { component: ChatScreen, path: 'orders/:orderId/chat/:recipientId' },
  ChatThreads: { component: ChatThreadsScreen, path: 'orders/:orderId/chat' },
};
