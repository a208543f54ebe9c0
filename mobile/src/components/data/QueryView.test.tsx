import { screen } from '@testing-library/react-native';

import { renderScreen } from '../../../test';
import { FooterSkeleton } from './controlSkeletons';
import { QueryView } from './QueryView';

test.each([
  ['loading', 1, { data: undefined, error: null, isFetching: true }],
  ['failed', 0, { data: undefined, error: new Error('Request failed'), isFetching: false }],
  ['loaded', 0, { data: 'content', error: null, isFetching: false }],
])('a %s query renders %i footer skeletons', async (_stateName, expectedCount, state) => {
  await renderScreen(() => (
    <QueryView query={{ ...state, refetch: jest.fn() }} footerSkeleton={<FooterSkeleton />}>
      {() => null}
    </QueryView>
  ));
  expect(screen.queryAllByTestId('footer-skeleton')).toHaveLength(expectedCount);
});
