import { screen } from '@testing-library/react-native';

import { fakeApi, renderScreen } from '../../../../test';
import { buildQueueItem, OPERATOR } from '../../../../test/factories/operator';
import { QueueHistoryScreen } from './QueueHistoryScreen';

test('lists a decision with its operator, time and note', async () => {
  fakeApi.state.queueItems = [
    buildQueueItem({
      decision: { outcome: 'rejected', operatorName: 'Fajar', note: 'Not received', decidedAt: '2025-01-06T04:00:00Z' },
    }),
  ];
  await renderScreen(QueueHistoryScreen, { user: OPERATOR });
  expect(await screen.findByText('Rejected by Fajar · 11:00')).toBeOnTheScreen();
  expect(screen.getByText('“Not received”')).toBeOnTheScreen();
});

test('lists an approved complaint as resolved', async () => {
  fakeApi.state.queueItems = [
    buildQueueItem({
      kind: 'complaint',
      decision: { outcome: 'approved', operatorName: 'Fajar', note: null, decidedAt: '2025-01-06T04:00:00Z' },
    }),
  ];
  await renderScreen(QueueHistoryScreen, { user: OPERATOR });
  expect(await screen.findByText('Resolved by Fajar · 11:00')).toBeOnTheScreen();
});
