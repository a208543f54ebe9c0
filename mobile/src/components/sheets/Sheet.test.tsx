import { useNavigation, type NavigationProp, type ParamListBase } from '@react-navigation/native';
import { act, screen } from '@testing-library/react-native';
import { Modal, Platform } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { Toaster } from 'sonner-native';

import { renderScreen } from '../../../test';
import { pressAndroidBack } from '../../../test/androidBack';
import { pressButton } from '../../../test/forms';
import { Button } from '../buttons/Button';
import { Sheet, type SheetProps } from './Sheet';

function dragHeader(translationY: number) {
  return act(async () => fireGestureHandler(getByGestureTestId('sheet-drag'), [{ translationY }]));
}

function OpenScreenButton() {
  const navigation = useNavigation<NavigationProp<ParamListBase>>();
  return <Button label="Open screen" onPress={() => navigation.navigate('Previous')} />;
}

async function renderSheet(props: Partial<SheetProps> = {}) {
  const onClose = jest.fn();
  await renderScreen(() => <Sheet isVisible title="Note" onClose={onClose} footer={<OpenScreenButton />} {...props} />);
  return onClose;
}

const closeActions = [
  ['the close button', () => pressButton('Close')],
  ['Android Back', pressAndroidBack],
  ['a drag down', () => dragHeader(120)],
] as const;

test.each(closeActions)('closes on %s', async (_name, requestClose) => {
  const onClose = await renderSheet();
  await requestClose();
  expect(onClose).toHaveBeenCalledTimes(1);
});

test.each(closeActions)('asks before discarding unsaved input on %s', async (_name, requestClose) => {
  const onClose = await renderSheet({ hasUnsavedInput: true });
  await requestClose();
  expect(onClose).not.toHaveBeenCalled();

  await pressButton('Discard');

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('stays open after a short drag', async () => {
  const onClose = await renderSheet();
  await dragHeader(40);
  expect(onClose).not.toHaveBeenCalled();
});

test('does not cover a screen that opens above its own', async () => {
  await renderSheet();
  await pressButton('Open screen');
  expect(screen.queryByText('Note', { includeHiddenElements: true })).toBeNull();
});

test('has no native transition while visible on iOS, where one would block the next sheet', async () => {
  await renderSheet();
  expect(screen.UNSAFE_getByType(Modal).props.animationType).toBe(Platform.select({ ios: 'none', android: 'fade' }));
});

test("draws toasts in its own window on Android, where it covers the app's", async () => {
  await renderSheet();
  expect(screen.UNSAFE_queryAllByType(Toaster)).toHaveLength(Platform.OS === 'android' ? 1 : 0);
});
