import { useIsFocused } from '@react-navigation/native';

import type { RoleNavigation } from '../../../src/navigation/types';
import { NAVIGATION_BY_ROLE } from '../../../src/navigation/UserNavigator';

type TabsComponent = RoleNavigation['tabs']['component'];

function renderWhileFocused(Tabs: TabsComponent): TabsComponent {
  return function FocusedTabs(props) {
    return useIsFocused() ? <Tabs {...props} /> : null;
  };
}

/** Covered tabs are in no screenshot, but they take most of the rendering time of a stack screen. */
export function skipCoveredTabs(): void {
  for (const { tabs } of Object.values(NAVIGATION_BY_ROLE)) tabs.component = renderWhileFocused(tabs.component);
}
