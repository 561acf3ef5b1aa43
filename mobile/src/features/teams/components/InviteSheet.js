import { useInviteTeamMemberMutation } from '../../../api/generatedApi';
import { BottomSheet, Button, FormTextField, useToast } from '../../../components';
import { useSingleFieldForm } from '../hooks/useSingleFieldForm';
import { usernameSchema } from '../teamForms';

export function InviteSheet({ teamId, visible, onClose }) {
  const toast = useToast();
  const [inviteMember] = useInviteTeamMemberMutation();
  const { form, fieldProps, submit, isSubmitting } = useSingleFieldForm({
    schema: usernameSchema,
    save: (username) => inviteMember({ teamId, invitationCreate: { username } }),
    onSaved: handleInvited,
  });

  function handleInvited() {
    form.reset();
    onClose();
    toast.showSuccess('Invitation sent.');
  }

  return (
    <BottomSheet
      visible={visible}
      onClose={onClose}
      title="Invite a player"
      footer={<Button label="Send invitation" loading={isSubmitting} onPress={submit} />}
    >
      <FormTextField
        {...fieldProps}
        label="Username"
        icon="at"
        hint="It's under their name on their profile."
        autoCapitalize="none"
        autoCorrect={false}
      />
    </BottomSheet>
  );
}
