import { useRenameTeamMutation } from '../../../api/generatedApi';
import { BottomSheet, Button, FormTextField } from '../../../components';
import { useSingleFieldForm } from '../hooks/useSingleFieldForm';
import { MAX_NAME_LENGTH, teamNameSchema } from '../teamForms';

export function RenameSheet({ team, visible, onClose }) {
  const [renameTeam] = useRenameTeamMutation();
  const { fieldProps, submit, isSubmitting } = useSingleFieldForm({
    schema: teamNameSchema,
    initialText: team.name,
    save: (name) => renameTeam({ teamId: team.id, teamInput: { name } }),
    onSaved: onClose,
  });

  return (
    <BottomSheet
      visible={visible}
      onClose={onClose}
      title="Rename the team"
      footer={<Button label="Save" loading={isSubmitting} onPress={submit} />}
    >
      <FormTextField
        {...fieldProps}
        label="Team name"
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="words"
      />
    </BottomSheet>
  );
}
