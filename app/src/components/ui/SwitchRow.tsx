import { View } from 'react-native';
import { createThemedStyles } from '../../theme/appTheme';
import { RADII } from '../../theme/tokens';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SwitchRowProps {
  label: string;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, so that its target is larger than the platform's control. */
export function SwitchRow({ label, detail, value, onChange }: SwitchRowProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      label={label}
      accessibilityHint={detail}
      onPress={() => onChange(!value)}
    >
      <Row gap="md">
        <Column fill>
          <Text variant="strong">{label}</Text>
          {detail !== undefined && (
            <Text variant="caption" color="quiet">
              {detail}
            </Text>
          )}
        </Column>
        <View style={[styles.track, value && styles.trackOn]}>
          <View style={[styles.thumb, value && styles.thumbOn]} />
        </View>
      </Row>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { width: 50, padding: 4, borderRadius: RADII.pill, backgroundColor: colors.muted },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: { width: 22, height: 22, borderRadius: RADII.pill, backgroundColor: colors.quiet },
  thumbOn: { backgroundColor: colors.onPrimary },
}));
