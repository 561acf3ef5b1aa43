import { StyleSheet } from 'react-native';

import { Row } from '../layout/Stack';
import { Text } from './Text';

export function DetailRow({ label, value, emphasized = false }) {
  const textProps = emphasized ? { variant: 'numeral' } : { color: 'textSecondary' };

  return (
    <Row gap="lg" align="flex-start" justify="space-between">
      <Text {...textProps} style={styles.text}>
        {label}
      </Text>
      <Text {...textProps} align="right" style={styles.text}>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ text: { flexShrink: 1 } });
