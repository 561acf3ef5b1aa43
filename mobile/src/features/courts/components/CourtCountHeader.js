import { Row, Text } from '../../../components';
import { makeStyles } from '../../../theme';
import { pluralize } from '../../../utils/text';

export function CourtCountHeader({ search, location }) {
  const styles = useStyles();

  return (
    <Row style={styles.header}>
      <Text variant="section" flex>
        {search.query.currentData ? pluralize(search.courts.length, 'court') : 'Courts'}
      </Text>
      <Text variant="meta" color="textSecondary">
        {location.coordinates ? 'Nearest first' : 'By name'}
      </Text>
    </Row>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  header: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs },
}));
