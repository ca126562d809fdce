import { formatCount, readingGoalSchema } from '@solapa/contract';
import { useState } from 'react';
import { FormTextField } from '../../components/FormFields';
import { Button, Card, ListRow, ProgressBar, Row } from '../../components/ui';
import { useScope } from '../../context/runtime';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { queryKeys } from '../../services/queryKeys';
import { useReadingGoal } from './useReadingGoal';

function GoalForm({
  year,
  goal,
  onClose,
}: {
  year: number;
  goal: number | null;
  onClose: () => void;
}) {
  const { api, queryClient } = useScope();
  const { control, formState, createSubmitHandler } = useSchemaForm(readingGoalSchema, {
    year,
    bookCount: String(goal ?? ''),
  });
  const submit = createSubmitHandler(async input => {
    await api.library.setGoal(input);
    await queryClient.invalidateQueries({ queryKey: queryKeys.goals });
    onClose();
  });
  return (
    <>
      <FormTextField
        control={control}
        name="bookCount"
        label={`¿Cuántos libros querés leer en ${year}?`}
        hint="Dejalo vacío para no tener meta."
        keyboardType="number-pad"
        autoFocus
      />
      <Row>
        <Button label="Cancelar" variant="outline" fill onPress={onClose} />
        <Button label="Guardar" fill busy={formState.isSubmitting} onPress={submit} />
      </Row>
    </>
  );
}

export function GoalCard({ year, finishedCount }: { year: number; finishedCount: number }) {
  const goal = useReadingGoal(year);
  const [isEditing, setIsEditing] = useState(false);
  return (
    <Card compact>
      {isEditing ? (
        <GoalForm year={year} goal={goal} onClose={() => setIsEditing(false)} />
      ) : (
        <ListRow
          label={
            goal ? `Tu meta: ${finishedCount} de ${formatCount(goal, 'libro')}` : 'Ponete una meta'
          }
          icon="target"
          navigates
          onPress={() => setIsEditing(true)}
        />
      )}
      {goal !== null && !isEditing && (
        <ProgressBar color="success" fraction={finishedCount / goal} />
      )}
    </Card>
  );
}
