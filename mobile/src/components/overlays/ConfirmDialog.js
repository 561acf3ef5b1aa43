import { makeStyles } from '../../theme';
import { Button } from '../controls/Button';
import { Text } from '../display/Text';
import { Stack } from '../layout/Stack';
import { QueuedModal } from './QueuedModal';

export function ConfirmDialog({
  visible,
  title,
  message,
  confirmLabel = 'Confirm',
  cancelLabel = 'Cancel',
  destructive = false,
  onAnswer,
}) {
  const styles = useStyles();

  return (
    <QueuedModal
      visible={visible}
      aria-label={title}
      onClose={() => onAnswer(false)}
      animationIn="fadeIn"
      animationOut="fadeOut"
    >
      <Stack
        role="alertdialog"
        aria-label={title}
        aria-modal
        gap="xl"
        padding="xl"
        style={styles.dialog}
      >
        <Stack gap="sm">
          <Text variant="section">{title}</Text>
          {message ? <Text color="textSecondary">{message}</Text> : null}
        </Stack>
        <Stack gap="sm">
          <Button
            label={confirmLabel}
            variant={destructive ? 'danger' : 'primary'}
            onPress={() => onAnswer(true)}
          />
          <Button label={cancelLabel} variant="secondary" onPress={() => onAnswer(false)} />
        </Stack>
      </Stack>
    </QueuedModal>
  );
}

const useStyles = makeStyles(({ colors, radii }) => ({
  dialog: {
    width: '100%',
    maxWidth: 400,
    alignSelf: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.hero,
    backgroundColor: colors.card,
  },
}));
