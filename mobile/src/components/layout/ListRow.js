import { View } from 'react-native';

import { makeStyles } from '../../theme';
import { Touchable } from '../controls/Touchable';
import { Icon } from '../display/Icon';
import { IconTile } from '../display/IconTile';
import { Text } from '../display/Text';

function RowIndicator({ selected }) {
  if (selected === undefined) {
    return <Icon name="chevron-right" color="textTertiary" />;
  }
  return selected ? (
    <Icon name="check-circle" size={24} />
  ) : (
    <Icon name="circle-outline" size={24} color="textTertiary" />
  );
}

export function ListRow({
  title,
  titleLineCount = 2,
  subtitle,
  subtitleColor = 'textSecondary',
  icon,
  tone = 'accent',
  leading,
  trailing,
  value,
  onPress,
  destructive = false,
  disabled = false,
  selected,
  hideIndicator = false,
}) {
  const styles = useStyles();
  const content = (
    <>
      {icon ? <IconTile icon={icon} tone={destructive ? 'error' : tone} /> : leading}
      <View style={styles.text}>
        <Text
          variant="bodyStrong"
          color={destructive ? 'error' : 'text'}
          numberOfLines={titleLineCount}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="meta" color={subtitleColor}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {value == null ? null : (
        <Text variant="label" color="textSecondary" numberOfLines={1} style={styles.value}>
          {value}
        </Text>
      )}
    </>
  );

  // `trailing` is a sibling of the touchable area, so a button in it stays reachable by screen readers.
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable
          role={selected === undefined ? 'button' : 'radio'}
          aria-checked={selected}
          label={[title, subtitle, value].filter(Boolean).join(', ')}
          onPress={onPress}
          disabled={disabled}
          style={[styles.main, disabled && styles.disabled]}
        >
          {content}
          {!trailing && !hideIndicator && <RowIndicator selected={selected} />}
        </Touchable>
      ) : (
        <View style={[styles.main, disabled && styles.disabled]}>{content}</View>
      )}
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    padding: spacing.md,
  },
  disabled: { opacity: 0.5 },
  text: { flex: 1, gap: 1 },
  value: { maxWidth: '45%' },
  trailing: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingRight: spacing.md,
  },
}));
