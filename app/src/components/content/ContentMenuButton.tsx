import type { Content, ReportInput } from '@solapa/contract';
import { useAccount, useScope } from '../../context/runtime';
import { useAction } from '../../hooks/useAction';
import { useBlockReader } from '../../hooks/useBlockReader';
import { useContentWrites } from '../../hooks/useContentWrites';
import { useSignInGuard } from '../../hooks/useSignInGuard';
import { useAppNavigation } from '../../navigation/routes';
import { showToast } from '../../utils/toast';
import { IconButton, openMenu, type MenuAction } from '../ui';

const REPORT_REASONS = [
  'Spoiler sin marcar',
  'Acoso u odio',
  'Spam o publicidad',
  'Contenido sexual o violento',
  'Piratería',
  'No tiene que ver con el libro',
];

export function ContentMenuButton({
  content,
  onDeleted,
}: {
  content: Content;
  onDeleted?: () => void;
}) {
  const { api } = useScope();
  const navigation = useAppNavigation();
  const requireSignIn = useSignInGuard();
  const blockReader = useBlockReader();
  const { confirmAndDelete } = useContentWrites();
  const isOwn = useAccount()?.id === content.userId;

  const report = useAction(async (input: ReportInput) => {
    await api.content.reportContent(input);
    showToast({
      tone: 'success',
      title: 'Gracias por avisar',
      detail: 'El equipo de moderación lo va a revisar.',
    });
  });
  const reasons = REPORT_REASONS.map(reason => ({
    label: reason,
    onPress: () => report.run({ contentType: content.kind, contentId: content.id, reason }),
  }));

  const authorActions: MenuAction[] = [
    {
      label: 'Editar',
      icon: 'pencil',
      onPress: () =>
        navigation.navigate('Composer', { kind: content.kind, bookId: content.bookId, content }),
    },
    {
      label: 'Eliminar',
      icon: 'trash',
      destructive: true,
      onPress: async () => (await confirmAndDelete(content)) && onDeleted?.(),
    },
  ];
  const readerActions: MenuAction[] = [
    {
      label: 'Reportar',
      icon: 'flag',
      onPress: requireSignIn(() => openMenu('¿Qué problema tiene?', reasons)),
    },
    {
      label: `Bloquear a ${content.user.displayName}`,
      icon: 'ban',
      destructive: true,
      onPress: requireSignIn(() => blockReader(content.user)),
    },
  ];

  return (
    <IconButton
      label={
        isOwn
          ? 'Opciones de lo que publicaste'
          : `Opciones de lo que publicó ${content.user.displayName}`
      }
      icon="ellipsis"
      variant="plain"
      onPress={() => openMenu('Opciones', isOwn ? authorActions : readerActions)}
    />
  );
}
