import { fireEventAsync, screen } from '@testing-library/react-native';

import type { PageMessage } from '../src/components/map/messages';

/** Sends `message` from the page of the map whose accessibility label is `label`. */
export async function sendMapMessage(label: string, message: PageMessage): Promise<void> {
  await fireEventAsync(screen.getByLabelText(label), 'message', JSON.stringify(message));
}
