import { act, screen } from '@testing-library/react-native';
import { BackHandler, Modal } from 'react-native';

const addListenerSpy = jest.spyOn(BackHandler, 'addEventListener');

/** Delivers Android Back to the visible modal, or else to the navigator. Import it before rendering. */
export async function pressAndroidBack(): Promise<void> {
  const modal = screen.UNSAFE_queryAllByType(Modal).findLast(({ props }) => props.visible);
  const handleBack = modal?.props.onRequestClose ?? addListenerSpy.mock.lastCall?.[1];
  await act(async () => void handleBack());
}
