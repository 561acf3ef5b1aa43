import { makeStyles } from '../../theme';
import { Button } from '../controls/Button';
import { IconTile } from '../display/IconTile';
import { Text } from '../display/Text';
import { Stack } from '../layout/Stack';

export function EmptyState({ icon = 'volleyball', tone, title, message, action }) {
  const styles = useStyles();

  return (
    <Stack gap="lg" align="center" style={styles.container}>
      <IconTile icon={icon} tone={tone} size={88} rounded />
      <Stack gap="sm">
        <Text variant="section" align="center">
          {title}
        </Text>
        {message ? (
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        ) : null}
      </Stack>
      {action ? <Button {...action} /> : null}
    </Stack>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  container: { paddingHorizontal: spacing.md, paddingVertical: spacing.xxxl },
}));
