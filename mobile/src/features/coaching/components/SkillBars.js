import { View } from 'react-native';
import { Row, Stack, Text } from '../../../components';
import { makeStyles } from '../../../theme';
import { compareSkills, describeSkillScore, SKILL_SCORES } from '../skills';
import { SkillScore } from './SkillScore';

function SkillBar({ skill }) {
  const styles = useStyles();
  const { label, score, change } = skill;

  function getSegmentStyle(segmentScore) {
    if (segmentScore > score) {
      return null;
    }
    return segmentScore > score - change ? styles.gained : styles.filled;
  }

  return (
    <View accessible role="img" aria-label={describeSkillScore(skill)} style={styles.row}>
      <Text variant="label" numberOfLines={1} style={styles.label}>
        {label}
      </Text>
      <Row gap="xs" flex>
        {SKILL_SCORES.map((segmentScore) => (
          <View key={segmentScore} style={[styles.segment, getSegmentStyle(segmentScore)]} />
        ))}
      </Row>
      <View style={styles.score}>
        <SkillScore score={score} change={change} />
      </View>
    </View>
  );
}

/** Shows `skills`, with what was gained since `baselineSkills` in green. */
export function SkillBars({ skills, baselineSkills = skills }) {
  return (
    <Stack>
      {compareSkills(skills, baselineSkills).map((skill) => (
        <SkillBar key={skill.key} skill={skill} />
      ))}
    </Stack>
  );
}

const useStyles = makeStyles(({ colors, radii, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { width: 72 },
  score: { minWidth: 40, alignItems: 'flex-end' },
  segment: { flex: 1, height: 8, borderRadius: radii.pill, backgroundColor: colors.neutralTint },
  filled: { backgroundColor: colors.accent },
  gained: { backgroundColor: colors.success },
}));
