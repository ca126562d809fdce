import { View } from 'react-native';
import { useAppTheme } from '../../theme/appTheme';
import type { ColorName } from '../../theme/tokens';
import { ICONS } from './icons';

export type IconName = keyof typeof ICONS;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  strokeWidth?: number;
  filled?: boolean;
}

export function Icon({ name, size = 20, color = 'text', strokeWidth = 2, filled }: IconProps) {
  const Glyph = ICONS[name];
  const value = useAppTheme().colors[color];
  return (
    <View aria-hidden>
      <Glyph size={size} color={value} strokeWidth={strokeWidth} fill={filled ? value : 'none'} />
    </View>
  );
}
