import { useDispatch, useSelector } from 'react-redux';
import {
  IconButton,
  ListGroup,
  ListRow,
  Screen,
  SegmentedControl,
  useConfirm,
} from '../../../components';
import { selectThemePreference, themeChanged } from '../../../store/preferencesSlice';
import { useCurrentUser } from '../../auth/hooks/useCurrentUser';
import { useCurrentUserRefresh } from '../../auth/hooks/useCurrentUserRefresh';
import { useSignOut } from '../../auth/hooks/useSignOut';
import { ProfileHeader } from '../components/ProfileHeader';
import { RoleSection } from '../components/RoleSection';
import { SettingsSection } from '../components/SettingsSection';

const THEME_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

const PLAY_LINKS = [
  { screen: 'Teams', title: 'Teams', icon: 'account-group-outline' },
  { screen: 'Schedule', title: 'Schedule', icon: 'calendar-blank-outline' },
  { screen: 'Messages', title: 'Messages', icon: 'message-outline' },
];

const PAYMENT_LINKS = [
  { screen: 'SavedCards', title: 'Saved cards', icon: 'credit-card-outline' },
  { screen: 'PaymentHistory', title: 'Payment history', icon: 'receipt-text-outline' },
];

const PAYOUT_LINK = { screen: 'Payouts', title: 'Payouts', icon: 'bank-outline' };

const SETTINGS_LINKS = [
  { screen: 'NotificationSettings', title: 'Notification settings', icon: 'bell-outline' },
  { screen: 'BlockList', title: 'Blocked people', icon: 'account-cancel-outline' },
  { screen: 'Privacy', title: 'Privacy and contact', icon: 'shield-lock-outline' },
];

export function ProfileScreen({ navigation }) {
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const signOut = useSignOut();
  const user = useCurrentUser();
  const { refetch } = useCurrentUserRefresh();
  const theme = useSelector(selectThemePreference);
  const receivesPayouts = user.roles.includes('organizer') || user.roles.includes('coach');

  async function handleSignOut() {
    const isConfirmed = await confirm({
      title: 'Sign out?',
      message: 'Saved events and any unsent messages will be removed from this phone.',
      confirmLabel: 'Yes, sign out',
    });
    if (isConfirmed) {
      await signOut();
    }
  }

  const renderLinks = (links) => (
    <ListGroup>
      {links.map(({ screen, title, icon }) => (
        <ListRow
          key={screen}
          title={title}
          icon={icon}
          onPress={() => navigation.navigate(screen)}
        />
      ))}
    </ListGroup>
  );

  return (
    <Screen
      large
      title="Profile"
      gap="xl"
      onRefresh={refetch}
      actions={
        <IconButton
          icon="pencil-outline"
          label="Edit profile"
          onPress={() => navigation.navigate('ProfileEditor')}
        />
      }
    >
      <ProfileHeader user={user} />
      <SettingsSection title="Play">{renderLinks(PLAY_LINKS)}</SettingsSection>
      <RoleSection user={user} />
      <SettingsSection title="Payments">
        {renderLinks(receivesPayouts ? [...PAYMENT_LINKS, PAYOUT_LINK] : PAYMENT_LINKS)}
      </SettingsSection>
      <SettingsSection title="Appearance">
        <SegmentedControl
          options={THEME_OPTIONS}
          value={theme}
          onChange={(newTheme) => dispatch(themeChanged(newTheme))}
        />
      </SettingsSection>
      <SettingsSection title="Settings">{renderLinks(SETTINGS_LINKS)}</SettingsSection>
      <ListGroup>
        <ListRow title="Sign out" icon="logout" tone="neutral" onPress={handleSignOut} />
        <ListRow
          title="Delete account"
          icon="trash-can-outline"
          destructive
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListGroup>
    </Screen>
  );
}
