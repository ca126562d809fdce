import type { NotificationKind, ReaderNotification } from '@solapa/contract';
import { View } from 'react-native';
import { Avatar, Column, Icon, Row, Text, Touchable, type IconName } from '../../components/ui';
import { createThemedStyles } from '../../theme/appTheme';
import { RADII, SPACING } from '../../theme/tokens';
import { formatTimeAgo } from '../../utils/dates';

const KIND_ICONS: Record<NotificationKind, IconName> = {
  follow: 'user-plus',
  answer: 'messages-square',
  reply: 'reply',
  suggestion: 'book-plus',
};
const TEAM_SENDER = { displayName: 'Solapa', avatarUrl: null };

export function NotificationCard({
  notification,
  onPress,
}: {
  notification: ReaderNotification;
  onPress: () => void;
}) {
  const styles = useStyles();
  const { user, type, message, excerpt, read, createdAt } = notification;
  const time = formatTimeAgo(createdAt);
  return (
    <Touchable
      role="link"
      label={[message, excerpt, time, !read && 'sin leer'].filter(Boolean).join(', ')}
      onPress={onPress}
      style={[styles.card, !read && styles.unread]}
    >
      <Row gap="md">
        <View>
          <Avatar reader={user ?? TEAM_SENDER} />
          <View style={styles.badge}>
            <Icon name={KIND_ICONS[type]} size={12} color="onPrimary" />
          </View>
        </View>
        <Column fill>
          <Text variant={read ? 'body' : 'strong'} numberOfLines={4}>
            {message}
          </Text>
          {excerpt !== null && (
            <Text variant="caption" color="quiet" numberOfLines={2}>
              {excerpt}
            </Text>
          )}
          <Text variant="small" color="quiet">
            {time}
          </Text>
        </Column>
        {!read && <Icon name="circle" size={10} color="error" filled />}
      </Row>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  card: {
    padding: SPACING.md,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.border,
  },
  unread: { backgroundColor: colors.surface, boxShadow: shadows.card },
  badge: {
    position: 'absolute',
    right: -6,
    bottom: -6,
    padding: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: colors.primary,
  },
}));
