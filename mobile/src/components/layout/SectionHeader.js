import { TextLink } from '../controls/TextLink';
import { Text } from '../display/Text';
import { Row } from './Stack';

export function SectionHeader({ title, detail, action, variant = 'section' }) {
  const titleProps =
    variant === 'overline'
      ? { variant: 'overline', color: 'textTertiary' }
      : { variant: 'subsection' };

  return (
    <Row>
      <Text {...titleProps} role="heading" flex>
        {title}
      </Text>
      {detail ? (
        <Text variant="meta" color="textSecondary">
          {detail}
        </Text>
      ) : null}
      {action ? <TextLink {...action} /> : null}
    </Row>
  );
}
