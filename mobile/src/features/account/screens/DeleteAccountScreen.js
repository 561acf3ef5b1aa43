import { useDispatch } from 'react-redux';
import { useCheckAccountDeletionQuery, useDeleteAccountMutation } from '../../../api/generatedApi';
import { useToastMutation } from '../../../api/useToastMutation';
import {
  Button,
  ListGroup,
  ListRow,
  Notice,
  QueryState,
  Screen,
  Text,
  useConfirm,
} from '../../../components';
import { useIsOffline } from '../../../services/connectivity';
import { signedOut } from '../../../store/sessionSlice';
import { formatMoney } from '../../../utils/money';
import { pluralize } from '../../../utils/text';

const CONSEQUENCES = [
  {
    icon: 'account-remove-outline',
    tone: 'error',
    title: 'Your data is erased',
    subtitle: 'Your profile, photo, email address, saved cards, messages and notes.',
  },
  {
    icon: 'calendar-remove-outline',
    tone: 'warning',
    title: 'Your plans are cancelled',
    subtitle:
      'Your own entries, bookings and coaching. Anything at least 48 hours away is refunded in full.',
  },
  {
    icon: 'account-group-outline',
    tone: 'neutral',
    title: 'Your teams carry on',
    subtitle:
      "They keep their entries. If you're the last captain, the longest-standing member takes over.",
  },
  {
    icon: 'incognito',
    tone: 'neutral',
    title: 'Payments and results stay',
    subtitle: 'They no longer carry your name.',
  },
];

function DeletionWarnings({ check: { openEventCount, unsentPayoutCents }, navigation }) {
  return (
    <>
      {openEventCount > 0 && (
        <Notice
          tone="error"
          title={`You organize ${pluralize(openEventCount, 'open event')}`}
          message="Complete or cancel each one first."
          action={{ label: 'View', onPress: () => navigation.navigate('OrganizerHub') }}
        />
      )}
      {unsentPayoutCents > 0 && (
        <Notice
          tone="warning"
          title={`${formatMoney(unsentPayoutCents)} hasn't been paid out`}
          message="You lose it if you delete your account now."
          action={{ label: 'Payouts', onPress: () => navigation.navigate('Payouts') }}
        />
      )}
    </>
  );
}

export function DeleteAccountScreen({ navigation }) {
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const isOffline = useIsOffline();
  const checkQuery = useCheckAccountDeletionQuery();
  const [deleteAccount] = useToastMutation(useDeleteAccountMutation, {
    successMessage: 'Your account was deleted.',
  });

  async function handleDelete() {
    const isConfirmed = await confirm({
      title: 'Delete your account?',
      message: "This can't be undone.",
      confirmLabel: 'Delete forever',
      cancelLabel: 'Keep my account',
      destructive: true,
    });
    if (isConfirmed && !(await deleteAccount()).error) {
      dispatch(signedOut());
    }
  }

  return (
    <Screen
      title="Delete account"
      offlineMessage="You're offline. Connect to delete your account."
      onRefresh={checkQuery.refetch}
      footer={
        <Button
          label="Delete my account"
          variant="danger"
          disabled={isOffline || checkQuery.data?.openEventCount !== 0}
          onPress={handleDelete}
        />
      }
    >
      <QueryState query={checkQuery}>
        {(check) => (
          <>
            <DeletionWarnings check={check} navigation={navigation} />
            <Text color="textSecondary">Deleting is immediate and can't be undone.</Text>
            <ListGroup>
              {CONSEQUENCES.map((row) => (
                <ListRow key={row.title} {...row} />
              ))}
            </ListGroup>
          </>
        )}
      </QueryState>
    </Screen>
  );
}
