import { useNavigation } from '@react-navigation/native';

import { Icon, Row, Stack, Text, Touchable } from '../../../components';
import { CourtGrid } from '../../draws/components/CourtGrid';
import { DrawProgress } from '../../draws/components/DrawProgress';
import { useLiveDraw } from '../../matches/hooks/useLiveDraw';
import { OrganizerPanel } from './OrganizerPanel';

export function RunningEvent({ event }) {
  const navigation = useNavigation();
  const draw = useLiveDraw(event.id).currentData;

  return (
    <Stack>
      <Touchable onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}>
        <Row>
          <Stack gap={null} flex>
            <Text variant="overline" color="accentText">
              Running now
            </Text>
            <Text variant="section" numberOfLines={2}>
              {event.name}
            </Text>
          </Stack>
          <Icon name="chevron-right" color="textTertiary" />
        </Row>
      </Touchable>
      {draw?.isPublished && draw.summary ? (
        <>
          <DrawProgress summary={draw.summary} />
          <CourtGrid draw={draw} />
        </>
      ) : null}
      <OrganizerPanel event={event} draw={draw} />
    </Stack>
  );
}
