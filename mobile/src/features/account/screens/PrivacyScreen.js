import { useGetContactQuery } from '../../../api/generatedApi';
import {
  ListGroup,
  ListRow,
  QueryState,
  Screen,
  SkeletonList,
  Text,
  useToast,
} from '../../../components';
import { useServices } from '../../../services/ServicesContext';
import { SettingsSection } from '../components/SettingsSection';

const SECTIONS = [
  {
    title: 'Never linked to you',
    tone: 'success',
    rows: [
      {
        icon: 'map-marker-off-outline',
        title: 'Your location',
        subtitle:
          'Your phone rounds it to about half a mile and uses it to search nearby. We never save or log it.',
      },
      {
        icon: 'chart-bar',
        title: 'Usage counts',
        subtitle: 'Daily totals, such as how many event pages were opened, with no name or device.',
      },
      {
        icon: 'bug-outline',
        title: 'Crash reports',
        subtitle: 'Sent to Firebase Crashlytics without your account.',
      },
      {
        icon: 'credit-card-off-outline',
        title: 'Card numbers',
        subtitle: 'They go straight to the payment processor and never reach us.',
      },
    ],
  },
  {
    title: 'Part of your account',
    tone: 'accent',
    rows: [
      {
        icon: 'email-outline',
        title: 'Email address',
        subtitle: 'For signing in, receipts and changes to your plans. Other users never see it.',
      },
      {
        icon: 'receipt-text-outline',
        title: 'Payments',
        subtitle: 'For your entries, bookings, refunds and payouts, and nothing else.',
      },
      {
        icon: 'message-outline',
        title: 'Messages and notes',
        subtitle:
          'Between you and your coach or player. A reviewer sees recent messages only if one of you reports the other.',
      },
      {
        icon: 'account-outline',
        title: 'Profile and results',
        subtitle:
          "Other players see your name, username, photo and rating. Names and scores also appear on an event's shared page.",
      },
    ],
  },
];

const DATA_CREDITS = [
  {
    title: '© OpenStreetMap contributors',
    subtitle: 'Court locations, ODbL',
    url: 'https://www.openstreetmap.org/copyright',
  },
  { title: 'Wake County open data', subtitle: 'Parks and courts', url: 'https://data.wake.gov' },
  { title: 'GeoNames', subtitle: 'City list, CC BY 4.0', url: 'https://www.geonames.org' },
];

export function PrivacyScreen() {
  const toast = useToast();
  const { clipboard, sharing } = useServices();
  const contactQuery = useGetContactQuery();

  async function openMailApp(email) {
    if (!(await sharing.openUrl(`mailto:${email}`))) {
      clipboard.copyText(email);
      toast.showInfo('Address copied.');
    }
  }

  return (
    <Screen title="Privacy and contact" gap="xl">
      <Text color="textSecondary">
        We keep only what it takes to get you on court, and use it for nothing else. You can delete
        your account from Profile at any time.
      </Text>
      {SECTIONS.map(({ title, tone, rows }) => (
        <SettingsSection key={title} title={title}>
          <ListGroup>
            {rows.map((row) => (
              <ListRow key={row.title} tone={tone} {...row} />
            ))}
          </ListGroup>
        </SettingsSection>
      ))}
      <SettingsSection title="Contact">
        <QueryState query={contactQuery} skeleton={<SkeletonList variant="row" count={1} />}>
          {({ email }) => (
            <ListGroup>
              <ListRow
                icon="lifebuoy"
                title={email}
                subtitle="Questions, abuse reports and data requests"
                onPress={() => openMailApp(email)}
              />
            </ListGroup>
          )}
        </QueryState>
      </SettingsSection>
      <SettingsSection title="Data credits">
        <ListGroup>
          {DATA_CREDITS.map(({ url, ...row }) => (
            <ListRow key={url} {...row} onPress={() => sharing.openUrl(url)} />
          ))}
        </ListGroup>
      </SettingsSection>
    </Screen>
  );
}
