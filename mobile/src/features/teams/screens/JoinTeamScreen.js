import { useWatch } from 'react-hook-form';

import { useGetTeamPreviewQuery, useJoinTeamMutation } from '../../../api/generatedApi';
import {
  Avatar,
  Button,
  Card,
  FormTextField,
  ListRow,
  Screen,
  Text,
  useToast,
} from '../../../components';
import { useIsOffline } from '../../../services/connectivity';
import { pluralize } from '../../../utils/text';
import { useDebouncedValue } from '../../../utils/useDebouncedValue';
import { useSingleFieldForm } from '../hooks/useSingleFieldForm';
import { shareCodeSchema } from '../teamForms';

const SHARE_CODE_LENGTH = 8;

function TeamPreview({ shareCode }) {
  const { currentData: team } = useGetTeamPreviewQuery(
    { shareCode },
    { skip: shareCode.length < SHARE_CODE_LENGTH },
  );

  if (!team) {
    return null;
  }
  const isMember = team.viewerStatus === 'confirmed';
  return (
    <Card variant="highlighted" padding={null}>
      <ListRow
        leading={<Avatar name={team.name} shape="square" size={52} />}
        title={team.name}
        subtitle={isMember ? "You're already on this team" : pluralize(team.memberCount, 'player')}
      />
    </Card>
  );
}

export function JoinTeamScreen({ navigation, route }) {
  const toast = useToast();
  const isOffline = useIsOffline();
  const linkedCode = route.params?.shareCode;
  const [joinTeam] = useJoinTeamMutation();
  const { form, fieldProps, submit, isSubmitting } = useSingleFieldForm({
    schema: shareCodeSchema,
    initialText: linkedCode,
    save: (shareCode) => joinTeam({ teamJoin: { shareCode } }),
    onSaved: openTeam,
  });
  const shareCode = useDebouncedValue(useWatch({ control: form.control, name: 'text' }).trim());

  function openTeam(team) {
    toast.showSuccess(`You're on ${team.name}.`);
    navigation.replace('TeamDetail', { teamId: team.id });
  }

  return (
    <Screen
      title="Join a team"
      footer={
        <Button label="Join team" loading={isSubmitting} disabled={isOffline} onPress={submit} />
      }
    >
      <Text color="textSecondary">
        Anyone on the team can find the share code on the team's page. You can also scan its QR code
        with your camera.
      </Text>
      <FormTextField
        {...fieldProps}
        label="Share code"
        icon="pound"
        placeholder="K7QM-4XPD"
        autoCapitalize="characters"
        autoCorrect={false}
        autoFocus={!linkedCode}
      />
      <TeamPreview shareCode={shareCode} />
    </Screen>
  );
}
