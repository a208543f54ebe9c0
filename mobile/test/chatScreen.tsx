import { fireEventAsync, screen } from '@testing-library/react-native';

import { useChatSync } from '../src/hooks/useChatSync';
import type { ScreenProps } from '../src/navigation/types';
import { ChatScreen } from '../src/screens/chat/ChatScreen';
import { renderScreen } from './renderScreen';

function ChatScreenWithSync(props: ScreenProps<'Chat'>) {
  useChatSync();
  return <ChatScreen {...props} />;
}

/** Renders the thread of `buildThread`. */
export function renderChat(options: Omit<NonNullable<Parameters<typeof renderScreen>[1]>, 'params'> = {}) {
  return renderScreen(ChatScreenWithSync, { ...options, params: { orderId: 'order-1', recipientId: 'courier-1' } });
}

export async function typeMessage(body: string): Promise<void> {
  await fireEventAsync.changeText(await screen.findByLabelText('Message'), body);
}

export async function sendMessage(body: string): Promise<void> {
  await typeMessage(body);
  await fireEventAsync.press(screen.getByRole('button', { name: 'Send' }));
}

/** Returns the accessibility labels, `<author>: <body>`, of the mounted messages. */
export function getMessageLabels(): string[] {
  return screen.queryAllByLabelText(/^(You|Budi): /).map((element) => element.props['aria-label']);
}
