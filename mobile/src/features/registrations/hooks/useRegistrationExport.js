import { useCreateRegistrationExportMutation } from '../../../api/generatedApi';
import { useServerUrl } from '../../../api/useServerUrl';
import { useToastMutation } from '../../../api/useToastMutation';
import { useToast } from '../../../components';
import { useServices } from '../../../services/ServicesContext';

/** Returns a function that opens the event's CSV file in the browser, which saves or shares it. */
export function useRegistrationExport(eventId) {
  const toast = useToast();
  const { sharing } = useServices();
  const getServerUrl = useServerUrl();
  const [createExport] = useToastMutation(useCreateRegistrationExportMutation);

  return async function exportRegistrations() {
    const { data } = await createExport({ eventId });
    if (data && !(await sharing.openUrl(getServerUrl(data.downloadPath)))) {
      toast.showError('No app on this phone can download the file.');
    }
  };
}
