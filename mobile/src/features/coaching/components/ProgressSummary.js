import { useNavigation } from '@react-navigation/native';
import { useGetProgressQuery } from '../../../api/generatedApi';
import { Card, Row, Text } from '../../../components';
import { pluralize } from '../../../utils/text';
import { formatNoteDate } from '../skills';
import { NoteCard } from './NoteCard';
import { SkillBars } from './SkillBars';

/** The player's scores and latest note. It renders nothing until the coach has written one. */
export function ProgressSummary({ coachId, playerId }) {
  const navigation = useNavigation();
  const { currentData: progress } = useGetProgressQuery({ coachId, playerId });

  if (!progress?.firstNote) {
    return null;
  }
  const latestNote = progress.recentNotes.at(-1);
  return (
    <>
      <Card gap="md" onPress={() => navigation.navigate('Progress', { coachId, playerId })}>
        <Row wrap justify="space-between">
          <Text variant="cardTitle">Your progress</Text>
          <Text variant="caption" color="textTertiary">
            Since {formatNoteDate(progress.firstNote)} · {pluralize(progress.noteCount, 'session')}
          </Text>
        </Row>
        <SkillBars skills={latestNote.skills} baselineSkills={progress.firstNote.skills} />
      </Card>
      <NoteCard
        note={latestNote}
        title={`Latest note · ${formatNoteDate(latestNote)}`}
        numberOfLines={4}
      />
    </>
  );
}
