import { LIMITS, USAGE_RETENTION_DAYS } from '@solapa/contract';
import type { IconName } from '../../components/ui';
import type { InfoPage } from '../../navigation/routes';

export const INFO_LINKS: { page: InfoPage; label: string; icon: IconName }[] = [
  { page: 'rules', label: 'Normas', icon: 'scroll-text' },
  { page: 'privacy', label: 'Privacidad', icon: 'lock' },
  { page: 'contact', label: 'Contacto', icon: 'mail' },
];

export const INFO_PAGES: Record<InfoPage, { title: string; sections: Record<string, string> }> = {
  rules: {
    title: 'Normas de la comunidad',
    sections: {
      'Hablá del libro':
        'Todo en Solapa está atado a un libro. No hay lugar para publicidad, spam ni copias pirata.',
      'Marcá los spoilers':
        'Si contás algo de la trama, activá «Contiene spoilers». En un debate, respetá hasta qué capítulo llega.',
      'Criticá libros, no personas':
        'No toleramos acoso, amenazas, discursos de odio, datos personales ajenos ni imágenes sexuales o violentas.',
      Avisanos: `Podés reportar cualquier contenido y bloquear a cualquier persona. Con ${LIMITS.reportsToHide} reportes, un contenido se oculta hasta que lo revisa el equipo de moderación.`,
    },
  },
  privacy: {
    title: 'Privacidad',
    sections: {
      'Qué guardamos':
        'Tu correo, tu perfil, tu biblioteca, a quién seguís y lo que publicás. Tu correo lo ves solo vos. A tus fotos y videos les quitamos la ubicación y los demás metadatos.',
      'Quién ve tu biblioteca':
        'Con «Solo yo», nadie más ve tus estantes, tus cambios de estado ni los libros que seguís, y tus calificaciones cuentan sin tu nombre. Tus reseñas (con sus estrellas), videos, publicaciones y debates son siempre públicos.',
      'Datos sin identidad': `Contamos por día las búsquedas y las pantallas vistas, y recibimos informes de errores. No se asocian a tu cuenta, tu teléfono ni tu dirección, y se borran a los ${USAGE_RETENTION_DAYS} días.`,
      'Sin anuncios ni terceros':
        'La app se comunica solo con el servidor de Solapa. Cuando buscás los datos de un libro para sugerirlo, el servidor consulta Open Library sin decir quién sos.',
      'Cuando te vas':
        'Desde Ajustes podés eliminar tu cuenta, con todo lo que publicaste. Antes podés exportar tu biblioteca.',
    },
  },
  contact: {
    title: 'Contacto',
    sections: {
      Escribinos:
        'Para dudas, problemas con tu cuenta, pedidos sobre tus datos o reclamos por una decisión de moderación.',
    },
  },
};
