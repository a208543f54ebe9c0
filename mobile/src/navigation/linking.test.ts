import { Linking } from 'react-native';

import { consumePendingUrl, deferIncomingLinks, resetPendingUrl } from './linking';

const DEFERRED_URL = 'lipat://orders/order-1';
const LAUNCH_URL = 'lipat://orders/order-2';

test.each([
  { launchUrl: null, expectedUrl: DEFERRED_URL },
  { launchUrl: LAUNCH_URL, expectedUrl: LAUNCH_URL },
])(
  'after a deferred link, an activity launched with $launchUrl opens $expectedUrl',
  async ({ launchUrl, expectedUrl }) => {
    deferIncomingLinks();
    const [, handleUrl] = jest.mocked(Linking.addEventListener).mock.lastCall!;
    handleUrl({ url: DEFERRED_URL });
    resetPendingUrl();
    jest.mocked(Linking.getInitialURL).mockResolvedValue(launchUrl);

    expect(await consumePendingUrl()).toBe(expectedUrl);
  },
);
