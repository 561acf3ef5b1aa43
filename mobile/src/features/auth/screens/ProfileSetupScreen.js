import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { useRequestRoleMutation } from '../../../api/generatedApi';
import { useToastMutation } from '../../../api/useToastMutation';
import {
  Button,
  ListGroup,
  Screen,
  SectionHeader,
  Stack,
  SwitchRow,
  Text,
  TextLink,
} from '../../../components';
import { useIsOffline } from '../../../services/connectivity';
import { currentUserLoaded } from '../../../store/sessionSlice';
import { ProfileFields } from '../components/ProfileFields';
import { useCurrentUser } from '../hooks/useCurrentUser';
import { useProfileForm } from '../hooks/useProfileForm';
import { useSignOut } from '../hooks/useSignOut';

const REQUESTABLE_ROLES = [
  {
    role: 'organizer',
    title: 'Organize events',
    subtitle: 'Run games, tournaments and leagues',
    icon: 'clipboard-text-outline',
  },
  {
    role: 'coach',
    title: 'Coach players',
    subtitle: 'Then add your certification in Profile',
    icon: 'whistle-outline',
  },
];

export function ProfileSetupScreen() {
  const dispatch = useDispatch();
  const isOffline = useIsOffline();
  const signOut = useSignOut();
  const { form, saveProfile } = useProfileForm(useCurrentUser());
  const [requestRole] = useToastMutation(useRequestRoleMutation);
  const [isRequestedByRole, setIsRequestedByRole] = useState({});

  const completeSetup = form.handleSubmit(async (values) => {
    const user = await saveProfile(values);
    if (!user) {
      return;
    }
    const roles = Object.keys(isRequestedByRole).filter((role) => isRequestedByRole[role]);
    await Promise.all(roles.map((role) => requestRole({ roleRequestCreate: { role } })));
    dispatch(currentUserLoaded(user));
  });

  return (
    <Screen
      large
      title="Your profile"
      actions={<TextLink label="Sign out" onPress={signOut} />}
      offlineMessage="You're offline. Connect to finish your profile."
      footer={
        <Button
          label="Start playing"
          trailingIcon="arrow-right"
          disabled={isOffline}
          onPress={completeSetup}
        />
      }
    >
      <Text color="textSecondary">This is how other players will know you.</Text>
      <ProfileFields form={form} />
      <Stack gap="sm">
        <SectionHeader variant="overline" title="Besides playing" />
        <ListGroup>
          {REQUESTABLE_ROLES.map(({ role, ...rowProps }) => (
            <SwitchRow
              key={role}
              {...rowProps}
              value={isRequestedByRole[role]}
              onChange={(isOn) => setIsRequestedByRole({ ...isRequestedByRole, [role]: isOn })}
            />
          ))}
        </ListGroup>
        <Text variant="meta" color="textTertiary">
          We review each request, and you can play in the meantime.
        </Text>
      </Stack>
    </Screen>
  );
}
