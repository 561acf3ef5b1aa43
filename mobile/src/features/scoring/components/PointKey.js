import { View } from 'react-native';
import { BallMark, Icon, Row, Text, Touchable } from '../../../components';
import { makeStyles } from '../../../theme';

const STAKE_LABELS = { set: 'Set point', match: 'Match point' };

export function PointKey({ side, name, points, isServing, pointAtStake, disabled, onPress }) {
  const styles = useStyles();
  const isAccent = side === 'a';
  const color = isAccent ? 'onAccent' : 'text';

  return (
    <Touchable
      label={`Point for ${name}, has ${points}`}
      disabled={disabled}
      onPress={onPress}
      style={[styles.key, isAccent && styles.accentKey]}
    >
      <View style={styles.heading}>
        <Text variant="subsection" role="none" color={color} align="center" numberOfLines={2}>
          {name}
        </Text>
        {isServing && (
          <Row gap="xs">
            <BallMark size={14} color={color} />
            <Text variant="metaStrong" color={color}>
              Serving
            </Text>
          </Row>
        )}
      </View>
      <Text variant="score" color={color} allowFontScaling={false} numberOfLines={1}>
        {points}
      </Text>
      <View style={[styles.footer, disabled && styles.hidden]}>
        {pointAtStake && (
          <Text variant="overline" color={color}>
            {STAKE_LABELS[pointAtStake]}
          </Text>
        )}
        <Row gap="xs">
          <Icon name="plus" color={color} />
          <Text variant="cardTitle" color={color}>
            Point
          </Text>
        </Row>
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, radii, spacing }) => ({
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radii.hero,
    borderBottomWidth: 4,
    borderColor: colors.border,
    backgroundColor: colors.inset,
  },
  accentKey: { borderColor: colors.accentShade, backgroundColor: colors.accent },
  // Equal flexible ends keep both numerals on one line, whatever the names' lengths.
  heading: {
    alignSelf: 'stretch',
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
  },
  footer: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', gap: spacing.xs },
  hidden: { opacity: 0 },
}));
