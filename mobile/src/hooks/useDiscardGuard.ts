import {
  StackActions,
  useNavigation,
  usePreventRemove,
  useRoute,
  type NavigationAction,
} from '@react-navigation/native';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';

export type DiscardGuard = {
  isConfirming: boolean;
  confirmDiscard: () => void;
  cancelDiscard: () => void;
  /** Disables the guard. Call it before navigating away after a successful save. */
  allowLeave: () => void;
};

/**
 * Blocks leaving the screen while `isDirty`. Render the result with `DiscardSheet`.
 * While `onStepBack` is defined, it replaces the back button, Android Back and the iOS back gesture.
 */
export function useDiscardGuard(isDirty: boolean, onStepBack?: () => void): DiscardGuard {
  const navigation = useNavigation();
  const route = useRoute();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isLeaveAllowedRef = useRef(false);

  usePreventRemove(isDirty || onStepBack !== undefined, ({ data: { action } }) => {
    if (isLeaveAllowedRef.current) return navigation.dispatch(action);
    Keyboard.dismiss();
    // The action can come from a screen above this one, and a sheet shows only on the focused screen.
    if (!navigation.isFocused()) navigation.dispatch(StackActions.popTo(route.name, route.params));
    if (onStepBack) onStepBack();
    else setBlockedAction(action);
  });

  return {
    isConfirming: blockedAction !== null,
    confirmDiscard() {
      setBlockedAction(null);
      if (blockedAction) navigation.dispatch(blockedAction);
    },
    cancelDiscard: () => setBlockedAction(null),
    allowLeave() {
      isLeaveAllowedRef.current = true;
    },
  };
}
