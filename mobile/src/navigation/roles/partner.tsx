import { useShopOrderCounts } from '../../queries/shop';
import { ProfileScreen } from '../../screens/account/ProfileScreen';
import { BoardScreen } from '../../screens/partner/BoardScreen';
import { IncomingScreen } from '../../screens/partner/IncomingScreen';
import { useIncomingOrderAlarm } from '../../screens/partner/orders/useIncomingOrderAlarm';
import { ShopScreen } from '../../screens/partner/ShopScreen';
import { EarningsScreen } from '../../screens/wallet/EarningsScreen';
import { complaintsScreens } from '../groups/complaints';
import { partnerScreens } from '../groups/partner';
import { walletScreens } from '../groups/wallet';
import { getTabPaths, TabNavigator, type TabDefinition } from '../TabNavigator';
import type { RoleNavigation } from '../types';
import { sharedScreens } from './shared';

const TABS: TabDefinition[] = [
  { name: 'Incoming', component: IncomingScreen, icon: 'file-tray', path: 'incoming' },
  { name: 'Board', component: BoardScreen, icon: 'albums', path: 'board' },
  { name: 'Earnings', component: EarningsScreen, icon: 'stats-chart', path: 'earnings' },
  { name: 'Shop', component: ShopScreen, icon: 'storefront', path: 'shop' },
  { name: 'Profile', component: ProfileScreen, icon: 'person', path: 'profile' },
];

function PartnerTabs() {
  const incomingCount = useShopOrderCounts().data?.requested ?? 0;
  // The tabs stay mounted under every stack screen, so the alarm sounds throughout the app.
  useIncomingOrderAlarm(incomingCount > 0);
  return <TabNavigator tabs={TABS} badgeCounts={{ Incoming: incomingCount }} />;
}

export const partnerNavigation: RoleNavigation = {
  tabs: { component: PartnerTabs, screens: getTabPaths(TABS) },
  screens: { ...sharedScreens, ...partnerScreens, ...walletScreens, ...complaintsScreens },
};
