import { StyleSheet } from 'react-native';
import { Button, Row } from '../../../components';
import { useCallCourt } from '../hooks/useCallCourt';
import { useOpenDirections } from '../hooks/useOpenDirections';
import { useOpenUrl } from '../hooks/useOpenUrl';

export function CourtContactButtons({ court: { lat, lng, phone, website } }) {
  const openDirections = useOpenDirections();
  const callCourt = useCallCourt();
  const openUrl = useOpenUrl();
  const buttons = [
    { label: 'Directions', icon: 'directions', onPress: () => openDirections({ lat, lng }) },
    phone && { label: 'Call', icon: 'phone-outline', onPress: () => callCourt(phone) },
    website && {
      label: 'Website',
      icon: 'web',
      onPress: () => openUrl(website, "The website couldn't be opened."),
    },
  ].filter(Boolean);

  return (
    <Row wrap>
      {buttons.map((button) => (
        <Button
          key={button.label}
          variant="secondary"
          size="small"
          style={styles.button}
          {...button}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, paddingHorizontal: 8 } });
