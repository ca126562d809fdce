import { formatInteger } from '@solapa/contract';
import { View } from 'react-native';
import { createThemedStyles, useAppTheme } from '../../theme/appTheme';
import { RADII, SPACING, toTint, type ColorName } from '../../theme/tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface StatTileProps {
  value: number;
  label: string;
  color?: ColorName;
  /** Makes the tile a tab. */
  selected?: boolean;
  onPress?: () => void;
}

export function StatTile({ value, label, color = 'text', selected, onPress }: StatTileProps) {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const style = [
    styles.tile,
    selected && { borderColor: colors[color], backgroundColor: toTint(colors[color]) },
  ];
  const content = (
    <>
      <Text variant="heading" color={color} maxFontSizeMultiplier={1.3} centered>
        {formatInteger(value)}
      </Text>
      <Text variant="small" centered>
        {label}
      </Text>
    </>
  );

  if (!onPress)
    return (
      <View accessible style={style}>
        {content}
      </View>
    );
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'tab'}
      aria-selected={selected}
      label={`${label}: ${value}`}
      onPress={onPress}
      style={style}
    >
      {content}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    flex: 1,
    justifyContent: 'flex-start',
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
