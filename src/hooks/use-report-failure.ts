import { logError } from '@/lib/log-error';
import { useAppDispatch } from '@/store/store';
import { showToast } from '@/store/toast-slice';

/** Returns a function that logs `error` and shows `message`, in the user's words, as a toast. */
export function useReportFailure(): (message: string, error: unknown) => void {
  const dispatch = useAppDispatch();
  return (message, error) => {
    logError(`action behind ${JSON.stringify(message)}`, error);
    dispatch(showToast(message));
  };
}
