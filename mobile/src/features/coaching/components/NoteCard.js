import { useNavigation } from '@react-navigation/native';
import { Card, Text } from '../../../components';

export function NoteCard({ note, title, numberOfLines }) {
  const navigation = useNavigation();

  return (
    <Card onPress={() => navigation.push('SessionDetail', { sessionId: note.sessionId })}>
      <Text variant="overline" color="textTertiary">
        {title}
      </Text>
      <Text numberOfLines={numberOfLines}>{note.text}</Text>
    </Card>
  );
}
