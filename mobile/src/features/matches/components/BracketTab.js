import { QueryState } from '../../../components';
import { isBracketMatch } from '../bracket/bracketSelection';
import { useLiveDraw } from '../hooks/useLiveDraw';
import { useOpenMatch } from '../hooks/useOpenMatch';
import { Bracket } from './Bracket';

export function BracketTab({ eventId }) {
  const query = useLiveDraw(eventId);
  const openMatch = useOpenMatch();

  return (
    <QueryState
      query={query}
      padded
      isEmpty={(draw) => !draw.matches.some(isBracketMatch)}
      empty={{
        icon: 'tournament',
        title: 'No bracket yet',
        message: 'It appears here when the organizer publishes the draw.',
      }}
    >
      {(draw) => <Bracket draw={draw} onPressMatch={openMatch} />}
    </QueryState>
  );
}
