import { useState } from 'react';

import { useServerUrl } from '../../../api/useServerUrl';
import {
  BottomSheet,
  Button,
  IconButton,
  QrCode,
  Row,
  Stack,
  Text,
  useToast,
} from '../../../components';
import { useServices } from '../../../services/ServicesContext';
import { formatDateTime } from '../../../utils/dates';

export function ShareEventButton({ event }) {
  const { clipboard, sharing } = useServices();
  const toast = useToast();
  const getServerUrl = useServerUrl();
  const [isOpen, setIsOpen] = useState(false);
  const url = getServerUrl(`/events/${event.id}`);

  function copyLink() {
    clipboard.copyText(url);
    toast.showSuccess('Link copied');
  }

  function shareLink() {
    const message = `${event.name}, ${formatDateTime(event.startAt, event.timeZone)}`;
    return sharing.shareText({ message, url });
  }

  return (
    <>
      <IconButton
        icon="share-variant-outline"
        label="Share"
        variant="overlay"
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet
        visible={isOpen}
        onClose={() => setIsOpen(false)}
        title="Share this event"
        footer={
          <Row>
            <Button label="Copy link" variant="secondary" onPress={copyLink} flex />
            <Button label="Send link" onPress={shareLink} flex />
          </Row>
        }
      >
        <Stack align="center">
          <QrCode value={url} label={`QR code for ${event.name}`} />
          <Text variant="cardTitle" align="center">
            {event.name}
          </Text>
          <Text variant="meta" color="textSecondary" align="center">
            Anyone can scan this for the schedule and results. No account needed.
          </Text>
        </Stack>
      </BottomSheet>
    </>
  );
}
