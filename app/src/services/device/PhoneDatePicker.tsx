import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Platform } from 'react-native';
import { Button, Column, Sheet } from '../../components/ui';
import { useAppTheme } from '../../theme/appTheme';
import { fromCalendarDate, toCalendarDate } from '../../utils/dates';
import type { DatePickerProps } from '../appServices';

/** On Android the component is a dialog of its own. On iOS it is a calendar, shown in a sheet. */
export function PhoneDatePicker({ title, value, maximumDate, onClose }: DatePickerProps) {
  const { scheme, colors } = useAppTheme();
  const [selection, setSelection] = useState(() => fromCalendarDate(value));
  const commonProps = {
    mode: 'date',
    value: selection,
    maximumDate: fromCalendarDate(maximumDate),
  } as const;

  if (Platform.OS === 'android') {
    return (
      <DateTimePicker
        {...commonProps}
        positiveButton={{ label: 'Guardar' }}
        negativeButton={{ label: 'Cancelar' }}
        onValueChange={(_event, date) => onClose(toCalendarDate(date))}
        onDismiss={() => onClose(null)}
      />
    );
  }
  return (
    <Sheet title={title}>
      <Column align="center">
        <DateTimePicker
          {...commonProps}
          display="inline"
          locale="es"
          themeVariant={scheme}
          accentColor={colors.primary}
          onValueChange={(_event, date) => setSelection(date)}
        />
      </Column>
      <Button label="Guardar" onPress={() => onClose(toCalendarDate(selection))} />
    </Sheet>
  );
}
