import { useController } from 'react-hook-form';
import { TextInput } from 'react-native';
import { Avatar, MAX_FONT_SCALE, Row, Stack, Text } from '../../../components';
import { makeStyles, useTheme } from '../../../theme';

export function PointsField({ control, side, sideName, setIndex, disabled }) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const { field } = useController({ control, name: side });

  return (
    <Row gap="md">
      <Avatar name={sideName} size={32} />
      <Stack flex>
        <Text variant="cardTitle" numberOfLines={2}>
          {sideName}
        </Text>
      </Stack>
      <TextInput
        aria-label={`Set ${setIndex + 1} points for ${sideName}`}
        value={field.value}
        onChangeText={field.onChange}
        editable={!disabled}
        inputMode="numeric"
        maxLength={2}
        selectTextOnFocus
        placeholder="–"
        placeholderTextColor={colors.textTertiary}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.input}
      />
    </Row>
  );
}

const useStyles = makeStyles(({ colors, fonts, radii, sizes, typography }) => ({
  input: {
    width: 76,
    height: sizes.button,
    padding: 0,
    borderWidth: 1,
    borderRadius: radii.input,
    borderColor: colors.borderStrong,
    backgroundColor: colors.inset,
    color: colors.text,
    fontFamily: fonts.extraBold,
    fontSize: typography.headline.fontSize,
    textAlign: 'center',
  },
}));
