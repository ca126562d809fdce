import { useEffect } from 'react';
import { View, type DimensionValue } from 'react-native';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { useAppTheme } from '../../theme/appTheme';
import { RADII } from '../../theme/tokens';
import { Card } from './Card';
import { Column, Row } from './Layout';

function Shape({
  width,
  height = 12,
  radius = RADII.sm,
}: {
  width: DimensionValue;
  height?: number;
  radius?: number;
}) {
  return (
    <View
      style={{ width, height, borderRadius: radius, backgroundColor: useAppTheme().colors.muted }}
    />
  );
}

const LAYOUTS = {
  bookPage: { picture: <Shape width={112} height={168} />, hasBody: true, count: 1 },
  bookRow: { picture: <Shape width={56} height={84} />, hasBody: false, count: 4 },
  readerRow: {
    picture: <Shape width={40} height={40} radius={RADII.pill} />,
    hasBody: false,
    count: 4,
  },
  card: { picture: <Shape width={40} height={40} radius={RADII.pill} />, hasBody: true, count: 2 },
};

export type SkeletonLayout = keyof typeof LAYOUTS;

/** Pulsing shapes in the layout of the content. Reanimated holds them still under reduced motion. */
export function Skeleton({
  layout,
  count = LAYOUTS[layout].count,
}: {
  layout: SkeletonLayout;
  count?: number;
}) {
  const { picture, hasBody } = LAYOUTS[layout];
  const opacity = useSharedValue(1);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true));
    return () => cancelAnimation(opacity);
  }, [opacity]);

  return (
    <Animated.View accessible tabIndex={0} role="progressbar" aria-label="Cargando" style={pulse}>
      <Column gap="md">
        {Array.from({ length: count }, (_, index) => (
          <Card key={index} compact={!hasBody}>
            <Row gap="md">
              {picture}
              <Column gap="sm" fill>
                <Shape width="65%" height={14} />
                <Shape width="40%" />
              </Column>
            </Row>
            {hasBody && <Shape width="90%" />}
            {hasBody && <Shape width="100%" height={72} radius={RADII.control} />}
          </Card>
        ))}
      </Column>
    </Animated.View>
  );
}
