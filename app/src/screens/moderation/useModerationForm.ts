import type { InputSchema } from '@solapa/contract';
import type { FieldValues } from 'react-hook-form';
import { useScope } from '../../context/runtime';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useSchemaForm } from '../../hooks/useSchemaForm';

/** A form that closes its screen once saved. A catalogue change can show anywhere, so all is refetched. */
export function useModerationForm<Values extends FieldValues, Output extends FieldValues>(
  schema: InputSchema<Output>,
  defaultValues: Values,
  save: (input: Output) => Promise<unknown>,
) {
  const { queryClient } = useScope();
  const form = useSchemaForm(schema, defaultValues);
  const leaveScreen = useLeaveGuard(form.formState.isDirty);

  function closeForm() {
    void queryClient.invalidateQueries();
    leaveScreen();
  }
  const submit = form.createSubmitHandler(async input => {
    await save(input);
    closeForm();
  });
  return { ...form, submit, closeForm };
}
