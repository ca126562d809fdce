import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { askConfirmation } from '../components/ui';
import { useAppNavigation } from '../navigation/routes';

/** Asks before leaving unsaved changes. Returns a function that goes back without asking. */
export function useLeaveGuard(hasUnsavedChanges: boolean, onDiscard?: () => void): () => void {
  const navigation = useAppNavigation();
  const isLeavingAllowed = useRef(false);

  async function confirmLeaving() {
    if (isLeavingAllowed.current) return true;
    const isConfirmed = await askConfirmation({
      title: '¿Descartar los cambios?',
      message: 'Si salís ahora, se pierde lo que no guardaste.',
      confirmLabel: 'Descartar',
      cancelLabel: 'Seguir acá',
      destructive: true,
    });
    if (isConfirmed) onDiscard?.();
    return isConfirmed;
  }

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    void confirmLeaving().then(isConfirmed => isConfirmed && navigation.dispatch(data.action));
  });

  return () => {
    isLeavingAllowed.current = true;
    if (navigation.isFocused()) navigation.goBack();
  };
}
