import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme/appTheme';
import { RADII } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';

interface StateMessageProps {
  icon: IconName;
  title: string;
  message: string;
  /** What the reader can do next. */
  children?: ReactNode;
}

/** An empty or failed state. */
export function StateMessage({ icon, title, message, children }: StateMessageProps) {
  return (
    <Column align="center" gap="md" padding="xxl">
      <View style={useStyles().circle}>
        <Icon name={icon} size={32} color="quiet" />
      </View>
      <Text variant="heading" role="heading" centered>
        {title}
      </Text>
      <Text color="quiet" centered>
        {message}
      </Text>
      {children}
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  circle: {
    width: 80,
    height: 80,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.muted,
  },
}));
