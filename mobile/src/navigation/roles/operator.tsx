import { useQueueCounts } from '../../queries/queue';
import { ProfileScreen } from '../../screens/account/ProfileScreen';
import { OrderSearchScreen } from '../../screens/operator/OrderSearchScreen';
import { PeopleScreen } from '../../screens/operator/PeopleScreen';
import { QueueScreen } from '../../screens/operator/QueueScreen';
import { ReportsScreen } from '../../screens/operator/ReportsScreen';
import { operatorScreens } from '../groups/operator';
import { getTabPaths, TabNavigator, type TabDefinition } from '../TabNavigator';
import type { RoleNavigation } from '../types';
import { sharedScreens } from './shared';

const TABS: TabDefinition[] = [
  { name: 'Queue', component: QueueScreen, icon: 'file-tray-full', path: 'queue' },
  { name: 'OrderSearch', component: OrderSearchScreen, icon: 'receipt', path: 'orders' },
  { name: 'People', component: PeopleScreen, icon: 'people', path: 'people' },
  { name: 'Reports', component: ReportsScreen, icon: 'stats-chart', path: 'reports' },
  { name: 'Profile', component: ProfileScreen, icon: 'person', path: 'profile' },
];

function OperatorTabs() {
  const openItemCount = useQueueCounts().data?.total ?? 0;
  return <TabNavigator tabs={TABS} badgeCounts={{ Queue: openItemCount }} />;
}

export const operatorNavigation: RoleNavigation = {
  tabs: { component: OperatorTabs, screens: getTabPaths(TABS) },
  screens: { ...sharedScreens, ...operatorScreens },
};
