import { useAppContext } from '@/store/app-context-provider';

import { useReportFailure } from './use-report-failure';

/** Returns a function that opens this app's page in the system settings. */
export function useOpenAppSettings(): () => void {
  const { services } = useAppContext();
  const reportFailure = useReportFailure();
  return () => {
    services.system.openAppSettings().catch((error: unknown) => {
      reportFailure('Couldn’t open the phone’s settings.', error);
    });
  };
}
