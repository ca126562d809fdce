import { formatCount, STAR_VALUES } from '@solapa/contract';
import { StyleSheet } from 'react-native';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Touchable } from './Touchable';

export function Stars({ value, size = 14 }: { value: number; size?: number }) {
  const filledCount = Math.round(value);
  return (
    <Row accessible role="img" aria-label={`${filledCount} de 5 estrellas`} gap="none">
      {STAR_VALUES.map(stars => (
        <Icon key={stars} name="star" size={size} color="star" filled={stars <= filledCount} />
      ))}
    </Row>
  );
}

interface StarPickerProps {
  value: number | null;
  /** Called with null when the reader taps the current rating to remove it. */
  onChange: (stars: number | null) => void;
}

export function StarPicker({ value, onChange }: StarPickerProps) {
  return (
    <Row role="radiogroup" aria-label="Tu calificación" gap="none">
      {STAR_VALUES.map(stars => (
        <Touchable
          key={stars}
          role="radio"
          aria-checked={stars === value}
          label={formatCount(stars, 'estrella')}
          accessibilityHint={
            stars === value ? 'Tocá de nuevo para quitar tu calificación' : undefined
          }
          onPress={() => onChange(stars === value ? null : stars)}
          style={styles.star}
        >
          <Icon
            name="star"
            size={28}
            color="star"
            filled={stars <= (value ?? 0)}
            strokeWidth={1.5}
          />
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ star: { alignItems: 'center' } });
