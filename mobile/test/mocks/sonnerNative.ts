import { fakeDevice } from '../fakeDevice';

const createToastMock = () => jest.fn((message: string) => fakeDevice.toastMessages.push(message));

export const toast = {
  success: createToastMock(),
  info: createToastMock(),
  error: createToastMock(),
  dismiss: jest.fn(),
};

export const Toaster = () => null;
