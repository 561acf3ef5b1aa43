import { Row, Text } from '../../../components';

export function SkillScore({ score, change, variant = 'label' }) {
  return (
    <Row gap="xs" align="baseline">
      <Text variant={variant} tabular>
        {score}
      </Text>
      {change !== 0 && (
        <Text variant="captionStrong" color={change > 0 ? 'success' : 'warning'} tabular>
          {change > 0 ? `+${change}` : `−${-change}`}
        </Text>
      )}
    </Row>
  );
}
