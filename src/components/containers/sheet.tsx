import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { Keyboard, Modal, Platform } from 'react-native';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { SheetPanel, type SheetPanelProps } from '@/components/composites/sheet-panel';
import { timings } from '@/components/motion';
import { useAppNavigation } from '@/hooks/use-app-navigation';

import { AppLockGate } from './app-lock-gate';

export interface SheetProps extends Omit<SheetPanelProps, 'openFraction'> {
  isVisible: boolean;
  /**
   * Called when the sheet has left the screen. Open another sheet, a system picker or a screen
   * that takes the keyboard from here: iOS presents one modal at a time.
   */
  onHidden?(): void;
}

/**
 * The bottom sheet. `onClose` reports a tap on the scrim, a drag down, Android's Back, or that
 * another screen has opened.
 */
export function Sheet({ isVisible, onHidden, ...panelProps }: SheetProps): ReactElement {
  // Stays true during the closing animation.
  const [isPresented, setIsPresented] = useState(isVisible);
  if (isVisible && !isPresented) setIsPresented(true);
  const openFraction = useSharedValue(0);

  useEffect(() => {
    if (!isPresented) return;
    if (isVisible) {
      Keyboard.dismiss();
      openFraction.set(withTiming(1, timings.slow));
      return;
    }
    openFraction.set(
      withTiming(0, timings.fast, (isFinished) => {
        if (isFinished) scheduleOnRN(setIsPresented, false);
      }),
    );
  }, [isVisible, isPresented, openFraction]);

  // On iOS a modal stays above the screen that a notification opens, and would seem to belong to it.
  const navigation = useAppNavigation();
  const { onClose } = panelProps;
  useEffect(() => {
    if (isVisible) return navigation.addListener('blur', () => onClose());
  }, [isVisible, navigation, onClose]);

  // Only iOS removes a modal asynchronously, and it reports that through `onDismiss`.
  const isDismissalReported = Platform.OS === 'ios';
  const wasPresented = useRef(false);
  const notifyHidden = useEffectEvent(() => onHidden?.());
  useEffect(() => {
    if (wasPresented.current && !isPresented && !isDismissalReported) notifyHidden();
    wasPresented.current = isPresented;
  }, [isPresented, isDismissalReported]);

  return (
    <Modal
      aria-label={panelProps.title}
      visible={isPresented}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
      onDismiss={isDismissalReported ? onHidden : undefined}
    >
      <AppLockGate>
        <SheetPanel {...panelProps} openFraction={openFraction} />
      </AppLockGate>
    </Modal>
  );
}
