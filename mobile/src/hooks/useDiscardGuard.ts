import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';

export type DiscardGuard = {
  isConfirming: boolean;
  confirmDiscard: () => void;
  cancelDiscard: () => void;
  /** Disables the guard. Call it before navigating away after a successful save. */
  allowLeave: () => void;
};

/** Blocks leaving the screen while `isDirty`. Render the result with `DiscardSheet`. */
export function useDiscardGuard(isDirty: boolean): DiscardGuard {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isLeaveAllowedRef = useRef(false);

  usePreventRemove(isDirty, ({ data: { action } }) => {
    if (isLeaveAllowedRef.current) return navigation.dispatch(action);
    Keyboard.dismiss();
    setBlockedAction(action);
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
