import { useState } from 'react';

import { useServerUrl } from '../../../api/useServerUrl';
import {
  BottomSheet,
  Button,
  Card,
  IconButton,
  QrCode,
  Row,
  Stack,
  Text,
  Touchable,
  useToast,
} from '../../../components';
import { useServices } from '../../../services/ServicesContext';

export function ShareCodeCard({ team }) {
  const toast = useToast();
  const { clipboard, sharing } = useServices();
  const getServerUrl = useServerUrl();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const joinUrl = getServerUrl(`/join/${team.shareCode}`);

  function copyCode() {
    clipboard.copyText(team.shareCode);
    toast.showSuccess('Code copied.');
  }

  function shareInvitation() {
    const message = `Join ${team.name} on Cutshot with the code ${team.shareCode}.`;
    return sharing.shareText({ message, url: joinUrl });
  }

  return (
    <>
      <Card variant="inset" padding="md">
        <Row gap="md">
          <Touchable label="Show the QR code" onPress={() => setIsSheetVisible(true)}>
            <QrCode value={joinUrl} label="QR code" size={52} />
          </Touchable>
          <Stack gap={null} flex>
            <Text variant="overline" color="textSecondary">
              Share code
            </Text>
            <Text variant="numeral" selectable>
              {team.shareCode}
            </Text>
          </Stack>
          <IconButton
            icon="content-copy"
            label="Copy the code"
            variant="plain"
            onPress={copyCode}
          />
        </Row>
      </Card>
      <Button
        label="Share the invite link"
        icon="share-variant-outline"
        variant="outline"
        onPress={shareInvitation}
      />
      <BottomSheet
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={`Join ${team.name}`}
      >
        <Stack align="center">
          <QrCode value={joinUrl} label={`QR code to join ${team.name}`} size={220} />
          <Text variant="title">{team.shareCode}</Text>
          <Text color="textSecondary" align="center">
            Teammates scan this with their camera, or enter the code under Teams.
          </Text>
        </Stack>
      </BottomSheet>
    </>
  );
}
