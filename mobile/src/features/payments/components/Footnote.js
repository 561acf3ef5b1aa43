import { Icon, Row, Text } from '../../../components';

export function Footnote({ icon, text }) {
  return (
    <Row>
      <Icon name={icon} size={18} color="textSecondary" />
      <Text variant="meta" color="textSecondary" flex>
        {text}
      </Text>
    </Row>
  );
}
