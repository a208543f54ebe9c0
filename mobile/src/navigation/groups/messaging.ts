import type { ScreenGroup } from '../types';

export type MessagingParamList = {
  Notifications: undefined;
  Chat: { orderId: string; recipientId: string };
  ChatThreads: { orderId: string };
};

export const messagingScreens: ScreenGroup = {};
