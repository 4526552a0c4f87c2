import type { NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';

interface LeaveQuestion {
  isVisible: boolean;
  /** Holds back the navigation that `usePreventRemove` intercepted, and shows the sheet. */
  show(action: NavigationAction): void;
  confirm(): void;
  cancel(): void;
  /** For the sheet's `onHidden`: a confirmed navigation continues once the sheet has left. */
  handleHidden(): void;
}

/** The state of a sheet that asks before a screen is left. */
export function useLeaveQuestion(onLeave: (action: NavigationAction) => void): LeaveQuestion {
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);
  const confirmedAction = useRef<NavigationAction | null>(null);

  function confirm(): void {
    if (pendingAction) confirmedAction.current = pendingAction;
    setPendingAction(null);
  }

  function handleHidden(): void {
    if (confirmedAction.current) onLeave(confirmedAction.current);
  }

  return {
    isVisible: pendingAction !== null,
    show: setPendingAction,
    confirm,
    cancel: () => setPendingAction(null),
    handleHidden,
  };
}
