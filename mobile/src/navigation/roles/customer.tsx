import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ProfileScreen } from '../../screens/account/ProfileScreen';
import { HomeScreen } from '../../screens/customer/HomeScreen';
import { OrdersScreen } from '../../screens/customer/OrdersScreen';
import { WalletScreen } from '../../screens/wallet/WalletScreen';
import { addressScreens } from '../groups/address';
import { bookingScreens } from '../groups/booking';
import { complaintsScreens } from '../groups/complaints';
import { ordersScreens } from '../groups/orders';
import { walletScreens } from '../groups/wallet';
import { getTabPaths, TabNavigator, type TabDefinition } from '../TabNavigator';
import type { RoleNavigation } from '../types';
import { sharedScreens } from './shared';

const TABS: TabDefinition[] = [
  { name: 'Home', component: HomeScreen, icon: 'home', path: 'home' },
  { name: 'Orders', component: OrdersScreen, icon: 'receipt', path: 'orders' },
  { name: 'Wallet', component: WalletScreen, icon: 'wallet', path: 'wallet' },
  { name: 'Profile', component: ProfileScreen, icon: 'person', path: 'profile' },
];

function CustomerTabs() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const centerAction = { label: t('app.tabs.NewOrder'), onPress: () => navigation.navigate('ComparePartners') };
  return <TabNavigator tabs={TABS} centerAction={centerAction} />;
}

export const customerNavigation: RoleNavigation = {
  tabs: { component: CustomerTabs, screens: getTabPaths(TABS) },
  screens: {
    ...sharedScreens,
    ...addressScreens,
    ...bookingScreens,
    ...ordersScreens,
    ...walletScreens,
    ...complaintsScreens,
  },
};
