import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { SwitchRow, TextField, type TextFieldProps } from './ui';

interface FieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
}

export const EMAIL_INPUT = {
  label: 'Correo',
  keyboardType: 'email-address',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;
export const PASSWORD_INPUT = {
  label: 'Contraseña',
  secureTextEntry: true,
  autoComplete: 'current-password',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;
export const NEW_PASSWORD_INPUT = {
  ...PASSWORD_INPUT,
  autoComplete: 'new-password',
  hint: 'Al menos 8 caracteres.',
} as const;
/** The default keyboard, because an ISBN-10 can end in X. */
export const ISBN_INPUT = {
  label: 'ISBN (opcional)',
  autoCapitalize: 'characters',
  autoCorrect: false,
} as const;
export const AUTHORS_INPUT = {
  label: 'Autor',
  hint: 'Si son varios, separalos con comas.',
  autoCapitalize: 'words',
} as const;

/** The authors field separates names with commas, so "Cortázar, Julio" becomes "Julio Cortázar". */
export function joinAuthors(authors: string[]): string {
  return authors
    .map(name =>
      name
        .split(/\s*,\s*/)
        .reverse()
        .join(' '),
    )
    .join(', ');
}

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FieldProps<Values, Output> & TextFieldProps) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      {...props}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  );
}

export function FormSwitch<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FieldProps<Values, Output> & { label: string; detail?: string }) {
  const { field } = useController({ control, name });
  return <SwitchRow {...props} value={field.value} onChange={field.onChange} />;
}
