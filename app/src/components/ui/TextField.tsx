import { countCharacters, formatInteger } from '@solapa/contract';
import { useState, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { createThemedStyles, useAppTheme } from '../../theme/appTheme';
import { MIN_TOUCH_SIZE, RADII, SPACING, TEXT_VARIANTS } from '../../theme/tokens';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface InputProps extends TextInputProps {
  label: string;
  ref?: Ref<TextInput>;
}

/** A text input with the theme's type and colours, and no frame. */
export function Input({ label, style, ...props }: InputProps) {
  const styles = useStyles();
  const { colors, scheme } = useAppTheme();
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={colors.quiet}
      selectionColor={colors.accent}
      keyboardAppearance={scheme}
      {...props}
      style={[styles.input, style]}
    />
  );
}

export interface TextFieldProps extends InputProps {
  error?: string;
  hint?: string;
  /** Shows a counter. Longer text can still be typed or pasted, and is then an error. */
  maxCharacters?: number;
  /** Makes the field multiline, with room for this many lines. */
  lineCount?: number;
}

export function TextField({
  error,
  hint,
  maxCharacters,
  lineCount,
  secureTextEntry,
  onBlur,
  ...props
}: TextFieldProps) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const length = countCharacters(props.value ?? '');
  const message = error ?? hint;

  return (
    <Column gap="xs">
      <Text variant="label" aria-hidden>
        {props.label}
      </Text>
      <Row
        gap="none"
        style={[styles.frame, isFocused && styles.focused, error !== undefined && styles.invalid]}
      >
        <Input
          {...props}
          accessibilityHint={message}
          multiline={lineCount !== undefined}
          secureTextEntry={secureTextEntry && !isRevealed}
          onFocus={() => setIsFocused(true)}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.framedInput,
            lineCount !== undefined && [
              styles.multiline,
              { minHeight: lineCount * TEXT_VARIANTS.body.lineHeight + SPACING.xxl },
            ],
          ]}
        />
        {secureTextEntry && (
          <IconButton
            label={isRevealed ? 'Ocultar la contraseña' : 'Mostrar la contraseña'}
            icon={isRevealed ? 'eye-off' : 'eye'}
            variant="plain"
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </Row>
      <Row align="flex-start" style={styles.footer}>
        <Text variant="small" color={error ? 'error' : 'quiet'} aria-live="polite" fill>
          {message}
        </Text>
        {maxCharacters !== undefined && (
          <Text variant="small" color={length > maxCharacters ? 'error' : 'quiet'}>
            {formatInteger(length)} / {formatInteger(maxCharacters)}
          </Text>
        )}
      </Row>
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // No line height: on iOS it shifts a single line off centre.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    fontFamily: TEXT_VARIANTS.body.fontFamily,
    fontSize: TEXT_VARIANTS.body.fontSize,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  frame: {
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.control,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.error },
  framedInput: { minHeight: 48, paddingHorizontal: SPACING.lg },
  multiline: {
    paddingTop: SPACING.md,
    paddingBottom: SPACING.md,
    lineHeight: TEXT_VARIANTS.body.lineHeight,
    textAlignVertical: 'top',
  },
  // Reserved, so that an error appearing does not move the button that is being pressed.
  footer: { minHeight: TEXT_VARIANTS.small.lineHeight },
}));
