import { useIsOffline } from '../../services/connectivity';
import { makeStyles } from '../../theme';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';
import { Row } from '../layout/Stack';

export function OfflineBanner({ message = "You're offline. Showing what was saved." }) {
  const styles = useStyles();
  const isOffline = useIsOffline();

  if (!isOffline) {
    return null;
  }
  return (
    <Row accessible role="status" aria-live="polite" style={styles.banner}>
      <Icon name="cloud-off-outline" size={18} color="warning" />
      <Text variant="metaStrong" color="warning" flex>
        {message}
      </Text>
    </Row>
  );
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  banner: {
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
    backgroundColor: colors.warningTint,
  },
}));
