import { Button, Sheet } from '@solapa/app/src/components/ui';
import type { DatePickerProps } from '@solapa/app/src/services/appServices';
import { useAppTheme } from '@solapa/app/src/theme/appTheme';
import { FONTS, RADII, SPACING } from '@solapa/app/src/theme/tokens';
import { isCalendarDate } from '@solapa/contract';
import { useState } from 'react';

export function BrowserDatePicker({ title, value, maximumDate, onClose }: DatePickerProps) {
  const { colors, scheme } = useAppTheme();
  const [date, setDate] = useState(value);
  const style = {
    padding: SPACING.lg,
    border: 0,
    borderRadius: RADII.control,
    font: `17px ${FONTS.regular}`,
    color: colors.text,
    background: colors.input,
    colorScheme: scheme,
  };
  return (
    <Sheet title={title}>
      <input
        type="date"
        aria-label={title}
        value={date}
        max={maximumDate}
        onChange={event => setDate(event.target.value)}
        style={style}
      />
      <Button label="Guardar" disabled={!isCalendarDate(date)} onPress={() => onClose(date)} />
    </Sheet>
  );
}
