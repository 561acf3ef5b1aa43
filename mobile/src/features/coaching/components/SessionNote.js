import { useNavigation } from '@react-navigation/native';
import { Card, Divider, Notice, SectionHeader, Text } from '../../../components';
import { SkillBars } from './SkillBars';

export function SessionNote({ session }) {
  const navigation = useNavigation();
  const { note, coach, player } = session;
  const openProgress = () =>
    navigation.navigate('Progress', { coachId: coach.id, playerId: player.id });

  if (!note) {
    return <Notice icon="note-text-outline" message="No progress note for this session yet." />;
  }
  return (
    <>
      <SectionHeader title="Progress note" action={{ label: 'All notes', onPress: openProgress }} />
      <Card gap="lg">
        <Text>{note.text}</Text>
        <Divider />
        <SkillBars skills={note.skills} />
      </Card>
    </>
  );
}
