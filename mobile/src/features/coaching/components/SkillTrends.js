import { View } from 'react-native';
import { Card, Row, Text } from '../../../components';
import { makeStyles } from '../../../theme';
import { moment } from '../../../utils/dates';
import { compareSkills, describeSkillScore, MAX_SKILL_SCORE } from '../skills';
import { SkillScore } from './SkillScore';

function SkillTrend({ skill, notes }) {
  const styles = useStyles();
  const scores = notes.map((note) => note.skills[skill.key]);
  const label = `${describeSkillScore(skill)}. By session: ${scores.join(', ')}`;
  const datedNotes = notes.length > 1 ? [notes[0], notes.at(-1)] : notes;

  return (
    <Card accessible role="img" label={label} padding="md" style={styles.card}>
      <Row justify="space-between">
        <Text variant="label">{skill.label}</Text>
        <SkillScore score={skill.score} change={skill.change} variant="numeral" />
      </Row>
      <Row gap="xs">
        {notes.map((note, index) => (
          <View key={note.sessionId} style={styles.track}>
            <View
              style={[
                styles.bar,
                scores[index] > scores[index - 1] && styles.gained,
                { height: `${(100 * scores[index]) / MAX_SKILL_SCORE}%` },
              ]}
            />
          </View>
        ))}
      </Row>
      <Row justify="space-between">
        {datedNotes.map((note) => (
          <Text key={note.sessionId} variant="caption" color="textTertiary">
            {moment(note.sessionStartAt).format('MMM D')}
          </Text>
        ))}
      </Row>
    </Card>
  );
}

/** One small chart per skill, with a column for each recent note. */
export function SkillTrends({ progress }) {
  const { firstNote, recentNotes } = progress;

  return (
    <Row wrap gap="md">
      {compareSkills(recentNotes.at(-1).skills, firstNote.skills).map((skill) => (
        <SkillTrend key={skill.key} skill={skill} notes={recentNotes} />
      ))}
    </Row>
  );
}

const useStyles = makeStyles(({ colors, radii }) => ({
  card: { flexGrow: 1, flexBasis: '40%' },
  track: {
    flex: 1,
    height: 50,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: radii.badge,
    backgroundColor: colors.neutralTint,
  },
  bar: { backgroundColor: colors.accent },
  gained: { backgroundColor: colors.success },
}));
