import { screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { renderScreen } from '../../../test';
import { HeaderOverscroll } from '../layout/HeaderOverscroll';
import { HeroBody } from './HeroBody';

test('draws a white refresh indicator above the header color', async () => {
  await renderScreen(() => (
    <HeroBody hero={null} onRefresh={jest.fn()}>
      {null}
    </HeroBody>
  ));

  expect(screen.UNSAFE_queryAllByType(HeaderOverscroll)).toHaveLength(1);
  expect(screen.UNSAFE_getByType(RefreshControl).props).toMatchObject({ tintColor: '#FFFFFF', style: { zIndex: 1 } });
});
