import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { screen, userEvent } from '@testing-library/react-native';

import { renderScreen } from '../../../test';
import { pressButton } from '../../../test/forms';
import { TAB_ROLE } from '../../../test/tabRole';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator();
const EmptyScreen = () => null;

async function renderTabs() {
  const centerAction = { label: 'New order', onPress: jest.fn() };
  function Tabs() {
    return (
      <Tab.Navigator
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <TabBar {...props} icons={{ Home: 'home', Wallet: 'wallet' }} centerAction={centerAction} />}
      >
        <Tab.Screen name="Home" component={EmptyScreen} />
        <Tab.Screen name="Wallet" component={EmptyScreen} />
      </Tab.Navigator>
    );
  }
  await renderScreen(Tabs);
  return centerAction;
}

test('selects the pressed tab', async () => {
  await renderTabs();

  await userEvent.press(screen.getByRole(TAB_ROLE, { name: 'Wallet' }));

  expect(screen.getByRole(TAB_ROLE, { selected: true })).toHaveAccessibleName('Wallet');
});

test('runs the center action without changing the selected tab', async () => {
  const { onPress } = await renderTabs();

  await pressButton('New order');

  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.getByRole(TAB_ROLE, { selected: true })).toHaveAccessibleName('Home');
});
