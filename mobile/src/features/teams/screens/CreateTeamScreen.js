import { useWatch } from 'react-hook-form';

import { useCreateTeamMutation } from '../../../api/generatedApi';
import {
  Avatar,
  Button,
  FormTextField,
  IconTile,
  ListGroup,
  ListRow,
  Screen,
  Stack,
  useUnsavedChangesGuard,
} from '../../../components';
import { useIsOffline } from '../../../services/connectivity';
import { useSingleFieldForm } from '../hooks/useSingleFieldForm';
import { MAX_NAME_LENGTH, teamNameSchema } from '../teamForms';

const CREST_SIZE = 88;

export function CreateTeamScreen({ navigation }) {
  const isOffline = useIsOffline();
  const [createTeam] = useCreateTeamMutation();
  const { form, fieldProps, submit, isSubmitting } = useSingleFieldForm({
    schema: teamNameSchema,
    save: (name) => createTeam({ teamInput: { name } }),
    onSaved: openTeam,
  });
  const name = useWatch({ control: form.control, name: 'text' }).trim();
  const { allowLeave } = useUnsavedChangesGuard(name !== '');

  function openTeam(team) {
    allowLeave();
    navigation.replace('TeamDetail', { teamId: team.id });
  }

  return (
    <Screen
      title="Create a team"
      footer={
        <Button label="Create team" loading={isSubmitting} disabled={isOffline} onPress={submit} />
      }
    >
      <Stack align="center" padding="sm">
        {name ? (
          <Avatar name={name} shape="square" size={CREST_SIZE} highlighted />
        ) : (
          <IconTile icon="account-group-outline" size={CREST_SIZE} />
        )}
      </Stack>
      <FormTextField
        {...fieldProps}
        label="Team name"
        hint="It appears in brackets and standings. You can change it later."
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="words"
        autoFocus
      />
      <ListGroup>
        <ListRow
          icon="crown-outline"
          title="You're the captain"
          subtitle="You pick the lineup and register the team"
        />
        <ListRow
          icon="qrcode"
          title="Invite players next"
          subtitle="By username, share code or QR code"
        />
      </ListGroup>
    </Screen>
  );
}
