import { makeStyles } from '../../theme';
import { IconButton } from '../controls/IconButton';
import { TextField } from './TextField';

export function SearchField({
  value,
  onChangeText,
  placeholder,
  label = placeholder,
  trailing,
  ...props
}) {
  const styles = useStyles();

  return (
    <TextField
      label={label}
      hideLabel
      icon="magnify"
      placeholder={placeholder}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      boxStyle={styles.box}
      trailing={
        <>
          {value ? (
            <IconButton
              icon="close"
              label="Clear search"
              variant="plain"
              onPress={() => onChangeText('')}
            />
          ) : null}
          {trailing}
        </>
      }
      {...props}
    />
  );
}

const useStyles = makeStyles(({ colors, radii, spacing }) => ({
  box: {
    minHeight: 48,
    paddingRight: spacing.xs,
    borderColor: colors.border,
    borderRadius: radii.pill,
  },
}));
