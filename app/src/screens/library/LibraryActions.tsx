import { useWindowDimensions } from 'react-native';
import { Button, IconButton, openMenu, type MenuAction } from '../../components/ui';
import { useRuntime, useScope } from '../../context/runtime';
import { useAccountUpdate } from '../../hooks/useAccountUpdate';
import { useAction } from '../../hooks/useAction';
import { usePendingChanges } from '../../hooks/useLibrary';
import { useAppNavigation } from '../../navigation/routes';
import { getToday } from '../../utils/dates';
import { showToast } from '../../utils/toast';

const MIN_WIDTH_FOR_LABEL = 360;

const PUBLIC_OPTION = {
  label: 'Público',
  icon: 'globe',
  detail: 'Cualquiera puede ver tus estantes, y quienes te siguen ven tus cambios.',
} as const;
const PRIVATE_OPTION = {
  label: 'Solo yo',
  icon: 'lock',
  detail:
    'Nadie más ve tus estantes, tus calificaciones ni los libros que seguís. Tus reseñas, publicaciones, videos y debates siguen siendo públicos.',
} as const;

export function VisibilityButton({ isPublic }: { isPublic: boolean }) {
  const { api } = useScope();
  const { width, fontScale } = useWindowDimensions();
  const applyAccount = useAccountUpdate();
  const setVisibility = useAction(async (libraryPublic: boolean) =>
    applyAccount(await api.accounts.updateAccount({ libraryPublic })),
  );

  const { label, icon } = isPublic ? PUBLIC_OPTION : PRIVATE_OPTION;
  const spokenLabel = `Quién ve tu biblioteca: ${label}`;
  const openOptions = () =>
    openMenu('¿Quién ve tu biblioteca?', [
      { ...PUBLIC_OPTION, selected: isPublic, onPress: () => setVisibility.run(true) },
      { ...PRIVATE_OPTION, selected: !isPublic, onPress: () => setVisibility.run(false) },
    ]);

  if (width / fontScale < MIN_WIDTH_FOR_LABEL)
    return <IconButton label={spokenLabel} icon={icon} onPress={openOptions} />;
  return (
    <Button
      label={label}
      accessibilityLabel={spokenLabel}
      icon={icon}
      variant="outline"
      compact
      busy={setVisibility.isPending}
      onPress={openOptions}
    />
  );
}

export function LibraryMenuButton() {
  const { api } = useScope();
  const { files } = useRuntime().services;
  const navigation = useAppNavigation();
  const hasPendingChanges = usePendingChanges().length > 0;

  const exportLibrary = useAction(async () => {
    if (hasPendingChanges)
      showToast({
        tone: 'info',
        title: 'Tenés cambios sin enviar',
        detail: 'Vas a poder exportar cuando terminen de guardarse.',
      });
    else await files.shareCsv(`solapa-${getToday()}.csv`, await api.library.exportCsv());
  });

  const actions: MenuAction[] = [
    {
      label: 'Registro de lecturas',
      icon: 'chart-column',
      onPress: () => navigation.navigate('ReadingLog'),
    },
    {
      label: 'Importar de Goodreads o StoryGraph',
      icon: 'download',
      onPress: () => navigation.navigate('LibraryImport'),
    },
    {
      label: 'Libros en espera',
      icon: 'hourglass',
      onPress: () => navigation.navigate('WaitingBooks'),
    },
    { label: 'Exportar como CSV', icon: 'upload', onPress: exportLibrary.run },
  ];
  return (
    <IconButton
      label="Más opciones de la biblioteca"
      icon="ellipsis"
      variant="plain"
      onPress={() => openMenu('Tu biblioteca', actions)}
    />
  );
}
