import { useGetEventQuery } from '../../../api/generatedApi';
import { IconButton, QueryState, Screen } from '../../../components';
import { useLiveDraw } from '../../matches/hooks/useLiveDraw';
import { CourtBoard } from '../components/CourtBoard';

export function CourtBoardScreen({ navigation, route }) {
  const { eventId } = route.params;
  const eventQuery = useGetEventQuery({ eventId });
  const drawQuery = useLiveDraw(eventId);
  const event = eventQuery.currentData;

  return (
    <Screen
      title="Court board"
      subtitle={event?.name}
      actions={
        <IconButton
          icon="account-group-outline"
          label="Registrations"
          onPress={() => navigation.navigate('Registrations', { eventId })}
        />
      }
      scroll={false}
      padded={false}
    >
      <QueryState
        padded
        query={event ? drawQuery : eventQuery}
        isEmpty={(draw) => !draw.isPublished}
        empty={{
          icon: 'tournament',
          title: 'No matches yet',
          message: 'Courts and times are set when you publish the draw.',
          action: {
            label: 'Make the draw',
            onPress: () => navigation.navigate('DrawPreview', { eventId }),
          },
        }}
      >
        {() => <CourtBoard event={event} query={drawQuery} />}
      </QueryState>
    </Screen>
  );
}
