import { fakeDevice } from '../fakeDevice';

export const { NotificationFeedbackType } = jest.requireActual('expo-haptics');

export async function notificationAsync(feedbackType: string): Promise<void> {
  fakeDevice.hapticEffects.push(feedbackType);
}

export async function selectionAsync(): Promise<void> {
  fakeDevice.hapticEffects.push('selection');
}
