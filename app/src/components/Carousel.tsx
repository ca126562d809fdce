import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SPACING } from '../theme/tokens';
import { Chip } from './ui';

/** Scrolls sideways, through the screen's gutters. */
export function Carousel({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.carousel}
      contentContainerStyle={styles.items}
    >
      {children}
    </ScrollView>
  );
}

interface ChoiceCarouselProps<Option> {
  options: Option[];
  getLabel: (option: Option) => string;
  value: Option;
  onChange: (option: Option) => void;
}

export function ChoiceCarousel<Option>({
  options,
  getLabel,
  value,
  onChange,
}: ChoiceCarouselProps<Option>) {
  return (
    <Carousel>
      {options.map(option => (
        <Chip
          key={getLabel(option)}
          role="radio"
          aria-checked={option === value}
          label={getLabel(option)}
          state={option === value ? 'included' : 'neutral'}
          onPress={() => onChange(option)}
        />
      ))}
    </Carousel>
  );
}

const styles = StyleSheet.create({
  carousel: { flexGrow: 0, marginHorizontal: -SPACING.lg },
  items: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
