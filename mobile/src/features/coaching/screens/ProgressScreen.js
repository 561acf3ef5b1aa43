import { api, useGetProgressQuery } from '../../../api/generatedApi';
import { usePagedList } from '../../../api/usePagedList';
import { PagedList, QueryState, Screen, SectionHeader } from '../../../components';
import { pluralize } from '../../../utils/text';
import { useCurrentUser } from '../../auth/hooks/useCurrentUser';
import { useOpenChat } from '../../chat/hooks/useOpenChat';
import { NoteCard } from '../components/NoteCard';
import { SkillTrends } from '../components/SkillTrends';
import { formatNoteDate } from '../skills';

function ProgressHeader({ progress }) {
  return (
    <>
      <SectionHeader title="Skills" detail={`Since ${formatNoteDate(progress.firstNote)}`} />
      <SkillTrends progress={progress} />
      <SectionHeader title="Notes" detail={pluralize(progress.noteCount, 'session')} />
    </>
  );
}

export function ProgressScreen({ route, navigation }) {
  const { coachId, playerId } = route.params;
  const pair = { coachId, playerId };
  const openChat = useOpenChat();
  const isCoach = useCurrentUser().id === coachId;
  const progressQuery = useGetProgressQuery(pair);
  const notesQuery = usePagedList(api.endpoints.listProgressNotes, pair);
  const progress = progressQuery.currentData;
  const peerName = (isCoach ? progress?.player : progress?.coach)?.displayName;

  const noNotes = {
    icon: 'chart-line',
    title: 'No notes yet',
    message: isCoach
      ? 'Write a note after a session, and each skill is tracked here.'
      : 'After a session, your coach scores six skills and you can watch them grow.',
    action: isCoach
      ? { label: 'Message player', onPress: () => openChat(pair) }
      : {
          label: 'Pick a time',
          onPress: () => navigation.navigate('CoachSlotPicker', { coachId }),
        },
  };

  return (
    <Screen
      title={isCoach ? 'Progress' : 'Your progress'}
      subtitle={peerName && (isCoach ? peerName : `With ${peerName}`)}
      scroll={false}
      padded={false}
    >
      <QueryState
        padded
        query={progressQuery}
        isEmpty={({ firstNote }) => !firstNote}
        empty={noNotes}
      >
        {() => (
          <PagedList
            query={notesQuery}
            header={<ProgressHeader progress={progress} />}
            keyExtractor={({ sessionId }) => sessionId}
            renderItem={({ item }) => <NoteCard note={item} title={formatNoteDate(item)} />}
            onRefresh={() => Promise.all([progressQuery.refetch(), notesQuery.refetch()])}
          />
        )}
      </QueryState>
    </Screen>
  );
}
