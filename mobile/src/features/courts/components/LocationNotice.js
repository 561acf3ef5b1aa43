import { Notice } from '../../../components';
import { useServices } from '../../../services/ServicesContext';

/** Explains why distances are missing, and offers the way to get them. */
export function LocationNotice({ location: { status, requestLocation } }) {
  const { sharing } = useServices();
  const notice = {
    undetermined: {
      icon: 'crosshairs-gps',
      message: 'See the courts nearest to you.',
      action: { label: 'Use my location', onPress: requestLocation },
    },
    locating: { icon: 'crosshairs-gps', message: 'Finding your location…' },
    denied: {
      icon: 'crosshairs-off',
      message: 'Location is off. Search by city instead.',
      action: { label: 'Settings', onPress: sharing.openSettings },
    },
    unavailable: {
      icon: 'crosshairs-question',
      message: "We couldn't find your location. Search by city instead.",
      action: { label: 'Try again', onPress: requestLocation },
    },
  }[status];

  return notice ? <Notice {...notice} /> : null;
}
