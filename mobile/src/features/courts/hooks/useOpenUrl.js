import { useToast } from '../../../components';
import { useServices } from '../../../services/ServicesContext';

/** Returns `openUrl(url, failureMessage)`, which shows the message if no app can open the URL. */
export function useOpenUrl() {
  const { sharing } = useServices();
  const toast = useToast();

  return async function openUrl(url, failureMessage) {
    if (!(await sharing.openUrl(url))) {
      toast.showError(failureMessage);
    }
  };
}
