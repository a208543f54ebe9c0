import { Button, Screen, Text } from '../../src/components';
import type { RoleNavigation, ScreenGroup, ScreenProps } from '../../src/navigation/types';
import { signOut, useCurrentUser } from '../../src/queries/session';

// Minimal screens, so that tests of the app shell do not depend on any feature's requests.

function TabsScreen({ navigation }: ScreenProps<'Tabs'>) {
  const { name } = useCurrentUser();
  return (
    <Screen header={<Text>Signed in as {name}</Text>}>
      <Button label="Pay" onPress={jest.fn()} requiresConnection />
      <Button
        label="Throw render error"
        onPress={() => navigation.navigate('OrderDetail', { orderId: 'render-error' })}
      />
      <Button label="Sign out" onPress={signOut} />
    </Screen>
  );
}

function OrderDetailScreen({ navigation, route }: ScreenProps<'OrderDetail'>) {
  if (route.params.orderId === 'render-error') throw new Error('Render failed');
  return <Button label={`Close ${route.params.orderId}`} onPress={navigation.goBack} />;
}

export const AccountStatusScreen = () => <Text>Account status</Text>;

const SignInScreen = () => <Text>Signed out</Text>;

export const authScreens: ScreenGroup = { SignIn: { component: SignInScreen } };

export const customerNavigation: RoleNavigation = {
  tabs: { component: TabsScreen },
  screens: { OrderDetail: { component: OrderDetailScreen, path: 'orders/:orderId' } },
};
