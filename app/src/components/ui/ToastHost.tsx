import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { createThemedStyles } from '../../theme/appTheme';
import { RADII, SPACING } from '../../theme/tokens';
import type { ToastContent } from '../../utils/toast';
import { Button } from './Button';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

/** Clears the tab bar and the answer box. */
const BOTTOM_OFFSET = 76;

const TONES = {
  success: { name: 'circle-check', color: 'success' },
  error: { name: 'circle-alert', color: 'error' },
  info: { name: 'info', color: 'reading' },
} as const;

function ToastCard({ tone, title, detail, action }: ToastContent) {
  return (
    <Row role="status" gap="md" style={useStyles().toast}>
      <Icon {...TONES[tone]} size={22} />
      <Column fill>
        <Text variant="subheading" numberOfLines={3}>
          {title}
        </Text>
        {detail !== undefined && (
          <Text variant="caption" color="quiet" numberOfLines={4}>
            {detail}
          </Text>
        )}
      </Column>
      {action && (
        <Button
          label={action.label}
          variant="ghost"
          compact
          onPress={() => {
            Toast.hide();
            action.onPress();
          }}
        />
      )}
    </Row>
  );
}

const TOAST_TYPES = {
  solapa: ({ props, isVisible }: ToastConfigParams<ToastContent>) =>
    isVisible && <ToastCard {...props} />,
};

export function ToastHost() {
  return (
    <Toast
      type="solapa"
      config={TOAST_TYPES}
      position="bottom"
      bottomOffset={useSafeAreaInsets().bottom + BOTTOM_OFFSET}
    />
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  toast: {
    width: '92%',
    maxWidth: 480,
    padding: SPACING.md,
    borderRadius: RADII.md,
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: colors.surface,
    boxShadow: shadows.soft,
  },
}));
