import { useState } from 'react';
import { TextInput } from 'react-native';
import { useDispatch } from 'react-redux';
import { IconButton, MAX_FONT_SCALE, Row, Text, useUnsavedChangesGuard } from '../../../components';
import { makeStyles, useTheme } from '../../../theme';
import { pluralize } from '../../../utils/text';
import { messageQueued } from '../messageQueueSlice';

const MAX_MESSAGE_LENGTH = 2000;

export function MessageComposer({ threadId }) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const dispatch = useDispatch();
  const [text, setText] = useState('');
  const body = text.trim();
  // Counted in code points, as on the server.
  const excessLength = [...body].length - MAX_MESSAGE_LENGTH;
  useUnsavedChangesGuard(body !== '');

  function queueMessage() {
    dispatch(messageQueued(threadId, body));
    setText('');
  }

  return (
    <>
      {excessLength > 0 && (
        <Text variant="meta" color="error">
          Messages hold 2,000 characters. Remove {pluralize(excessLength, 'character')}.
        </Text>
      )}
      <Row align="flex-end">
        <TextInput
          multiline
          rows={text === '' ? 1 : undefined}
          aria-label="Message"
          placeholder="Message"
          placeholderTextColor={colors.textTertiary}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          value={text}
          onChangeText={setText}
          style={styles.input}
        />
        <IconButton
          icon="send"
          variant="accent"
          label="Send"
          disabled={body === '' || excessLength > 0}
          onPress={queueMessage}
        />
      </Row>
    </>
  );
}

const useStyles = makeStyles(({ colors, radii, sizes, spacing, typography }) => ({
  input: {
    ...typography.input,
    flex: 1,
    minHeight: sizes.touchTarget,
    maxHeight: sizes.touchTarget * 3,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    borderRadius: radii.hero,
    backgroundColor: colors.inset,
    color: colors.text,
  },
}));
