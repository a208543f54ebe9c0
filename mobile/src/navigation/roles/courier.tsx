import { useActiveJobCount } from '../../queries/jobs';
import { ProfileScreen } from '../../screens/account/ProfileScreen';
import { ActiveJobsScreen } from '../../screens/courier/ActiveJobsScreen';
import { JobsScreen } from '../../screens/courier/JobsScreen';
import { EarningsScreen } from '../../screens/wallet/EarningsScreen';
import { complaintsScreens } from '../groups/complaints';
import { courierScreens } from '../groups/courier';
import { walletScreens } from '../groups/wallet';
import { getTabPaths, TabNavigator, type TabDefinition } from '../TabNavigator';
import type { RoleNavigation } from '../types';
import { sharedScreens } from './shared';

const TABS: TabDefinition[] = [
  { name: 'Jobs', component: JobsScreen, icon: 'compass', path: 'jobs' },
  { name: 'ActiveJobs', component: ActiveJobsScreen, icon: 'bicycle', path: 'active' },
  { name: 'Earnings', component: EarningsScreen, icon: 'stats-chart', path: 'earnings' },
  { name: 'Profile', component: ProfileScreen, icon: 'person', path: 'profile' },
];

function CourierTabs() {
  return <TabNavigator tabs={TABS} badgeCounts={{ ActiveJobs: useActiveJobCount() }} />;
}

export const courierNavigation: RoleNavigation = {
  tabs: { component: CourierTabs, screens: getTabPaths(TABS) },
  screens: { ...sharedScreens, ...courierScreens, ...walletScreens, ...complaintsScreens },
};
