import { formatCount } from '@solapa/contract';
import { askConfirmation, ListRow } from '../../components/ui';
import { useRequiredAccount, useRuntime, useScope } from '../../context/runtime';
import { usePendingChanges } from '../../hooks/useLibrary';

export function SignOutRow() {
  const { sessions } = useRuntime();
  const scope = useScope();
  const account = useRequiredAccount();
  const pendingCount = usePendingChanges().length;

  async function confirmSignOut() {
    const pendingNote =
      pendingCount > 0
        ? ` Tenés ${formatCount(pendingCount, 'cambio')} sin enviar: se envían cuando vuelvas a entrar acá.`
        : '';
    const message = `Se borran de este teléfono tus borradores y lo guardado para usar sin conexión.${pendingNote}`;
    if (await askConfirmation({ title: '¿Cerrar sesión?', message, confirmLabel: 'Cerrar sesión' }))
      await sessions.signOut(scope, account);
  }

  return <ListRow label="Cerrar sesión" icon="log-out" onPress={confirmSignOut} />;
}
