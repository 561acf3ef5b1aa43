import { useController } from 'react-hook-form';
import { Row, SegmentedControl, Stack, Text } from '../../../components';
import { SKILL_SCORES } from '../skills';

const SCORE_OPTIONS = SKILL_SCORES.map((value) => ({ value, label: String(value) }));

export function SkillScoreField({ control, skill }) {
  const { field, fieldState } = useController({ control, name: `skills.${skill.key}` });

  return (
    <Stack gap="xs" role="group" aria-label={skill.label}>
      <Row justify="space-between">
        <Text variant="label">{skill.label}</Text>
        {fieldState.error ? (
          <Text variant="meta" color="error">
            {fieldState.error.message}
          </Text>
        ) : null}
      </Row>
      <SegmentedControl options={SCORE_OPTIONS} value={field.value} onChange={field.onChange} />
    </Stack>
  );
}
