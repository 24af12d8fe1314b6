import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState } from 'react';

interface LeaveGuard {
  /** True while an attempt to leave waits for the user's answer. */
  isAsking: boolean;
  confirmLeaving: () => void;
  cancelLeaving: () => void;
  /** Leaves with `action`, without asking. */
  leaveScreen: (action: NavigationAction) => void;
}

/** Intercepts every way of leaving the screen, including Android back and the iOS swipe. */
export function useLeaveGuard(hasUnsavedEdits: boolean): LeaveGuard {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const [allowedAction, setAllowedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedEdits && !allowedAction, ({ data }) => setBlockedAction(data.action));

  // The action waits for the render that lifts the guard.
  useEffect(() => {
    if (allowedAction) {
      navigation.dispatch(allowedAction);
    }
  }, [allowedAction, navigation]);

  return {
    isAsking: blockedAction !== null && !allowedAction,
    confirmLeaving: () => setAllowedAction(blockedAction),
    cancelLeaving: () => setBlockedAction(null),
    leaveScreen: setAllowedAction,
  };
}
