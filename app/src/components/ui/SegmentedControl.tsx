import { View } from 'react-native';
import { createThemedStyles } from '../../theme/appTheme';
import { RADII, SPACING } from '../../theme/tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  /** In display order. */
  labels: Record<Value, string>;
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  labels,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.control}>
      {(Object.keys(labels) as Value[]).map(option => (
        <Touchable
          key={option}
          role="tab"
          aria-selected={option === value}
          label={labels[option]}
          onPress={() => onChange(option)}
          style={[styles.segment, option === value && styles.selected]}
        >
          <Text variant="captionStrong" color={option === value ? 'onPrimary' : 'quiet'} centered>
            {labels[option]}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  control: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 3,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  segment: { flexGrow: 1, paddingHorizontal: SPACING.xs, borderRadius: RADII.md },
  selected: { backgroundColor: colors.primary },
}));
