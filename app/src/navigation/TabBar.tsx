import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';
import { Icon, Text, Touchable, type IconName } from '../components/ui';
import { useUnreadCount } from '../hooks/useNotifications';
import { createThemedStyles } from '../theme/appTheme';
import { RADII, SPACING } from '../theme/tokens';
import type { TabParams } from './routes';

const TABS: Record<keyof TabParams, { label: string; icon: IconName }> = {
  Feed: { label: 'Inicio', icon: 'house' },
  Discover: { label: 'Descubrir', icon: 'compass' },
  Library: { label: 'Biblioteca', icon: 'library-big' },
  Notifications: { label: 'Notificaciones', icon: 'bell' },
};

/** Tabs are as wide as their labels need, so that "Notificaciones" fits on a narrow phone. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const unreadCount = useUnreadCount();

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const { label, icon } = TABS[route.name as keyof TabParams];
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'quiet';
        const count = route.name === 'Notifications' ? unreadCount : 0;

        function selectTab() {
          navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
          navigation.navigate(route.name);
        }

        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            label={count > 0 ? `${label}, ${count} sin leer` : label}
            onPress={selectTab}
            style={styles.tab}
          >
            <View>
              <Icon name={icon} size={24} color={color} strokeWidth={isSelected ? 2.4 : 1.8} />
              {count > 0 && (
                <View style={styles.badge}>
                  <Text variant="smallStrong" color="onMedia" allowFontScaling={false} centered>
                    {count > 9 ? '9+' : count}
                  </Text>
                </View>
              )}
            </View>
            <Text
              variant={isSelected ? 'smallStrong' : 'small'}
              color={color}
              maxFontSizeMultiplier={1.3}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: SPACING.xs,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flexGrow: 1, minWidth: '22%', alignItems: 'center', gap: 2, paddingVertical: SPACING.sm },
  badge: {
    position: 'absolute',
    top: -6,
    left: 14,
    width: 20,
    height: 20,
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.alert,
  },
}));
