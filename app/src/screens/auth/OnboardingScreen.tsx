import { useState } from 'react';
import { BookPicker } from '../../components/book/BookPicker';
import { BookResultCard } from '../../components/book/BookResultCard';
import { Screen } from '../../components/Screen';
import { FavoritesForm } from '../../components/tags/FavoritesForm';
import { Button } from '../../components/ui';
import { useFavoritesFilter } from '../../hooks/useFavoritesFilter';
import type { ScreenProps } from '../../navigation/routes';

export function OnboardingScreen({ navigation }: ScreenProps<'Onboarding'>) {
  const [step, setStep] = useState<'favorites' | 'firstBook'>('favorites');
  const favoritesFilter = useFavoritesFilter();
  const finishOnboarding = () => navigation.goBack();

  if (step === 'favorites') {
    return (
      <FavoritesForm
        title="¿Qué te gusta leer?"
        saveLabel="Continuar"
        onBack={null}
        actions={<Button label="Omitir" variant="ghost" compact onPress={finishOnboarding} />}
        onSaved={() => setStep('firstBook')}
      />
    );
  }
  return (
    <Screen
      title="Tu primer libro"
      onBack={() => setStep('favorites')}
      footer={<Button label="Empezar" fill onPress={finishOnboarding} />}
    >
      <BookPicker
        instructions="Buscá uno que quieras leer y tocá su marcador."
        defaultFilter={favoritesFilter}
        renderBook={book => <BookResultCard book={book} />}
      />
    </Screen>
  );
}
