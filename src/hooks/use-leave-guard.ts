import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useRef, useState } from 'react';

interface LeaveGuard {
  /** Whether a navigation waits for `confirmLeave` or `cancelLeave`. */
  isLeavePending: boolean;
  confirmLeave: () => void;
  cancelLeave: () => void;
  /** Lets every later navigation pass. Call it after a save, before navigating. */
  allowLeave: () => void;
}

/** Holds back a navigation that would remove the screen while `hasUnsavedChanges`. */
export function useLeaveGuard(hasUnsavedChanges: boolean): LeaveGuard {
  const navigation = useNavigation();
  const isLeaveAllowedRef = useRef(false);
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isLeaveAllowedRef.current) navigation.dispatch(data.action);
    else setPendingAction(data.action);
  });

  return {
    isLeavePending: pendingAction !== null,
    confirmLeave: () => {
      setPendingAction(null);
      if (pendingAction) navigation.dispatch(pendingAction);
    },
    cancelLeave: () => setPendingAction(null),
    allowLeave: () => {
      isLeaveAllowedRef.current = true;
    },
  };
}
