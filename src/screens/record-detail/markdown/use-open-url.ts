import { useReportFailure } from '@/hooks/use-report-failure';
import { useAppContext } from '@/store/app-context-provider';

/** Returns a function that opens a URL from the parser, which admits only openable schemes. */
export function useOpenUrl(): (url: string) => void {
  const { system } = useAppContext().services;
  const reportFailure = useReportFailure();
  return (url) => {
    system.openUrl(url).catch((error: unknown) => reportFailure('Couldn’t open the link.', error));
  };
}
