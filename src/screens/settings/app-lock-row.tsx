import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { Button } from '@/components/composites/button';
import { SwitchRow } from '@/components/composites/list-row';
import { Sheet } from '@/components/containers/sheet';
import { ThemedText } from '@/components/primitives/themed-text';
import { useAppLock } from '@/hooks/use-app-lock';
import { useReportFailure } from '@/hooks/use-report-failure';
import { useAppDispatch } from '@/store/store';
import { showToast } from '@/store/toast-slice';

const ENABLED_DESCRIPTION =
  Platform.OS === 'android'
    ? 'Locks after a minute away. Screenshots are blocked.'
    : 'Locks after a minute away.';

export function AppLockRow(): ReactElement {
  const { appLock, state } = useAppLock();
  const dispatch = useAppDispatch();
  const reportFailure = useReportFailure();
  const [isExplanationVisible, setIsExplanationVisible] = useState(false);
  const isOn = state !== 'off';
  const closeExplanation = (): void => setIsExplanationVisible(false);

  function changeSetting(isEnabled: boolean): void {
    appLock.setEnabled(isEnabled).then(
      (result) => {
        if (result === 'unavailable') setIsExplanationVisible(true);
        if (result === 'failed') dispatch(showToast('Not recognized. App lock is unchanged.'));
      },
      (error: unknown) => reportFailure('Couldn’t change app lock. Try again.', error),
    );
  }

  return (
    <>
      <SwitchRow
        icon="finger-print"
        label="App lock"
        description={isOn ? ENABLED_DESCRIPTION : undefined}
        isOn={isOn}
        onChange={changeSetting}
      />
      <Sheet
        title="Set a passcode first"
        isVisible={isExplanationVisible}
        onClose={closeExplanation}
        footer={<Button label="OK" onPress={closeExplanation} />}
      >
        <ThemedText color="textSecondary">
          App lock uses your phone’s own passcode, fingerprint or face. This phone has none yet. Add
          one in the phone’s settings, then come back.
        </ThemedText>
      </Sheet>
    </>
  );
}
