import { parseInput, SolapaError, type InputSchema } from '@solapa/contract';
import {
  useForm,
  type DefaultValues,
  type FieldErrors,
  type FieldValues,
  type Path,
} from 'react-hook-form';
import { showErrorToast } from '../utils/toast';

/** An error on "authors[1]" belongs to the field "authors". */
function listFieldErrors(error: unknown) {
  const fields = error instanceof SolapaError ? error.fields : undefined;
  return Object.entries(fields ?? {}).map(
    ([path, message]) => [path.replace(/\[.*/, ''), { type: 'schema', message }] as const,
  );
}

/** A form that is validated by the same schema as the server's route. */
export function useSchemaForm<Values extends FieldValues, Output extends FieldValues>(
  schema: InputSchema<Output>,
  defaultValues: Values,
) {
  const form = useForm<Values, unknown, Output>({
    mode: 'onTouched',
    defaultValues: defaultValues as DefaultValues<Values>,
    resolver(values) {
      try {
        return { values: parseInput(schema, values), errors: {} };
      } catch (error) {
        return {
          values: {},
          errors: Object.fromEntries(listFieldErrors(error)) as FieldErrors<Values>,
        };
      }
    },
  });

  /** A failure is shown beside its fields if the form has them, and otherwise goes to `onError`. */
  function createSubmitHandler(save: (input: Output) => unknown, onError = showErrorToast) {
    const submit = form.handleSubmit(async input => {
      try {
        await save(input);
      } catch (error) {
        const fieldErrors = listFieldErrors(error).filter(([name]) => name in defaultValues);
        for (const [name, fieldError] of fieldErrors)
          form.setError(name as Path<Values>, fieldError, { shouldFocus: true });
        if (fieldErrors.length === 0) onError(error);
      }
    });
    return () => void submit();
  }

  return { ...form, createSubmitHandler };
}
