import { View } from 'react-native';
import { IconTile, Row, Stack, Text, Touchable } from '../../../components';
import { makeStyles } from '../../../theme';
import { formatTimeAgo } from '../../../utils/dates';
import { NOTIFICATION_CATEGORIES } from '../categories';

export function NotificationRow({ notification, onPress }) {
  const styles = useStyles();
  const { category, title, body, createdAt, readAt } = notification;
  const isUnread = readAt === null;
  const timeAgo = formatTimeAgo(createdAt);

  return (
    <Touchable
      label={[isUnread && 'Unread', title, body, timeAgo].filter(Boolean).join(', ')}
      onPress={onPress}
    >
      <Row gap="md" padding="md" align="flex-start">
        <IconTile
          icon={NOTIFICATION_CATEGORIES[category].icon}
          tone={isUnread ? 'accent' : 'neutral'}
        />
        <Stack gap="xs" flex>
          <Row align="flex-start">
            <Text variant="bodyStrong" color={isUnread ? 'text' : 'textSecondary'} flex>
              {title}
            </Text>
            {isUnread && <View style={styles.unreadDot} />}
          </Row>
          <Text variant="meta" color="textSecondary">
            {body}
          </Text>
          <Text variant="caption" color="textTertiary">
            {timeAgo}
          </Text>
        </Stack>
      </Row>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, radii, spacing }) => ({
  unreadDot: {
    width: 10,
    height: 10,
    marginTop: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.accentText,
  },
}));
