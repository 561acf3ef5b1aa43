import { useServerUrl } from '../../../api/useServerUrl';
import {
  HeroScreen,
  IconButton,
  Notice,
  QueryState,
  Screen,
  Skeleton,
  SkeletonList,
  Stack,
} from '../../../components';
import { useServices } from '../../../services/ServicesContext';
import { useCurrentUser } from '../../auth/hooks/useCurrentUser';
import { CorrectionSection } from '../components/CorrectionSection';
import { CourtEventsSection } from '../components/CourtEventsSection';
import { AboutSection, AmenitiesSection, HoursSection } from '../components/CourtFacts';
import { CourtGallery } from '../components/CourtGallery';
import { BookingBar, CallBar } from '../components/CourtPriceBar';
import { CourtSummary } from '../components/CourtSummary';
import { DataCredits } from '../components/DataCredits';
import { formatAddress } from '../courtText';
import { useCourt } from '../hooks/useCourt';

function renderPriceBar(court) {
  if (court.isBookable) {
    return <BookingBar court={court} />;
  }
  return court.isReservable && court.phone && !court.isRetired ? (
    <CallBar phone={court.phone} />
  ) : null;
}

function HeaderActions({ court, navigation }) {
  const { sharing } = useServices();
  const getServerUrl = useServerUrl();
  const isAdmin = useCurrentUser().roles.includes('admin');

  function shareCourt() {
    const url = getServerUrl(`/open/courts/${court.id}`);
    return sharing.shareText({ message: `${court.name}, ${formatAddress(court)}`, url });
  }

  return (
    <>
      {isAdmin && (
        <IconButton
          icon="pencil-outline"
          label="Edit court"
          variant="overlay"
          onPress={() => navigation.navigate('CourtEditor', { courtId: court.id })}
        />
      )}
      <IconButton
        icon="share-variant-outline"
        label="Share"
        variant="overlay"
        onPress={shareCourt}
      />
    </>
  );
}

export function CourtDetailScreen({ route, navigation }) {
  const query = useCourt(route.params.courtId);
  const court = query.currentData;

  if (!court) {
    const skeleton = (
      <Stack gap="lg">
        <Skeleton height={180} radius="hero" />
        <SkeletonList count={3} />
      </Stack>
    );
    return (
      <Screen title="Court">
        <QueryState query={query} skeleton={skeleton} />
      </Screen>
    );
  }
  return (
    <HeroScreen
      title={court.name}
      cover={<CourtGallery court={court} />}
      summary={<CourtSummary court={court} />}
      actions={<HeaderActions court={court} navigation={navigation} />}
      priceBar={renderPriceBar(court)}
      onRefresh={query.refetch}
    >
      {court.isRetired && (
        <Notice tone="warning" message="This court is no longer in the directory." />
      )}
      <AmenitiesSection court={court} />
      <HoursSection court={court} />
      <AboutSection court={court} />
      <CourtEventsSection courtId={court.id} />
      <CorrectionSection courtId={court.id} />
      <DataCredits />
    </HeroScreen>
  );
}
