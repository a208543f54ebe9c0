import type { Handlers } from '../types';
import { createAccountState, accountHandlers } from './account';
import { createAddressState, addressHandlers } from './address';
import { createBookingState, bookingHandlers } from './booking';
import { createChatState, chatHandlers } from './chat';
import { createComplaintsState, complaintsHandlers } from './complaints';
import { createCourierState, courierHandlers } from './courier';
import { createNotificationsState, notificationsHandlers } from './notifications';
import { createOperatorState, operatorHandlers } from './operator';
import { createOrdersState, ordersHandlers } from './orders';
import { createPartnerState, partnerHandlers } from './partner';
import { createSessionState, sessionHandlers } from './session';
import { createWalletState, walletHandlers } from './wallet';

export function createFakeState() {
  return {
    ...createAccountState(),
    ...createAddressState(),
    ...createBookingState(),
    ...createChatState(),
    ...createComplaintsState(),
    ...createCourierState(),
    ...createNotificationsState(),
    ...createOperatorState(),
    ...createOrdersState(),
    ...createPartnerState(),
    ...createSessionState(),
    ...createWalletState(),
  };
}

export const defaultHandlers: Handlers = {
  ...accountHandlers,
  ...addressHandlers,
  ...bookingHandlers,
  ...chatHandlers,
  ...complaintsHandlers,
  ...courierHandlers,
  ...notificationsHandlers,
  ...operatorHandlers,
  ...ordersHandlers,
  ...partnerHandlers,
  ...sessionHandlers,
  ...walletHandlers,
};
