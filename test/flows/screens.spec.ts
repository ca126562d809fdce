import { SAMPLE_PASSWORD } from '../../dev/samples/community';
import { createForm } from '../support/apiClient';
import { createClip } from '../support/videoClips';
import { expect, test, TODAY } from './support/flowTest';
import { auditScreen } from './support/screenAudit';

const VARIANTS = (process.env.SCREEN_VARIANTS ?? '390-light,320-dark').split(',');
const EXPORT =
  'Title,Author,Exclusive Shelf,My Review,My Rating\nIt,Stephen King,read,Enorme,\nEl libro que falta,Eva Sol,club,,\nRoto,Nadie,read,,9';

const toSampleLogin = username => ({ email: `${username}@solapa.test`, password: SAMPLE_PASSWORD });
const findBookPath = async (backend, title) =>
  `/books/${(await backend.visitor.getAll(`/books?q=${title}`))[0].id}`;

test.describe.configure({ timeout: 300_000 });

for (const variant of VARIANTS) {
  const [width, colorScheme] = variant.split('-');
  const options = {
    viewport: { width: Number(width), height: width === '320' ? 640 : 844 },
    colorScheme,
    permissions: ['camera', 'microphone'],
  };

  async function startTour(openApp, tourName, reader, path = '/') {
    const device = await openApp(reader, path, options);
    let stepCount = 0;
    const audit = (name, auditOptions = {}) =>
      auditScreen(
        device,
        `${variant}/${tourName}-${String(++stepCount).padStart(2, '0')}-${name}`,
        auditOptions,
      );
    /** Presses a button, audits the screen that it opens, and comes back. */
    async function visit(buttonName, name, backButtonName = 'Volver') {
      await device.press(buttonName);
      await audit(name);
      await device.press(backButtonName);
    }
    return { ...device, audit, visit };
  }

  test(`${variant}: a visitor's screens`, async ({ openApp }) => {
    const app = await startTour(openApp, 'visitor', null);
    await app.audit('welcome');
    await app.visit('Olvidé mi contraseña', 'reset');
    for (const page of ['Normas', 'Privacidad', 'Contacto']) await app.visit(page, page);
    await app.openTab('Quiero una cuenta');
    await app.press('Crear cuenta');
    await app.audit('sign-up-errors');
    await app.press('Explorar sin cuenta');
    await app.audit('discover');
    await app.find('heading', 'Mejor calificados').scrollIntoViewIfNeeded();
    await app.audit('tropes');
    for (const tab of ['Inicio', 'Biblioteca', 'Notificaciones']) {
      await app.openTab(tab);
      await app.audit(tab);
    }
  });

  test(`${variant}: a new reader's screens`, async ({ openApp }) => {
    const app = await startTour(openApp, 'new', null);
    await app.openTab('Quiero una cuenta');
    await app.fill('Correo', `${variant}@example.test`);
    await app.fill('Nombre de usuario', `nueva_${width}${colorScheme}`);
    await app.fill('Contraseña', SAMPLE_PASSWORD);
    await app.press('Crear cuenta');
    await app.check('Romantasy');
    await app.audit('favorites');
    await app.visit('Continuar', 'first-book', 'Empezar');
    for (const tab of ['Inicio', 'Descubrir', 'Biblioteca', 'Notificaciones']) {
      await app.openTab(tab);
      await app.audit(tab);
    }
    await app.press('Tu perfil');
    await app.audit('profile');
    for (const list of ['Seguidores: 0', 'Libros que seguís', 'Mis debates', 'Mis sugerencias'])
      await app.visit(list, 'empty-list');
    await app.visit('Editar perfil', 'profile-editor');
    await app.press('Ajustes');
    await app.audit('settings');
    await app.visit('Lectores bloqueados', 'blocked');
    await app.visit('Eliminar mi cuenta', 'deletion');
    await app.visit('Cerrar sesión', 'dialog', 'Cancelar');
  });

  test(`${variant}: discovery and a book`, async ({ openApp }) => {
    const app = await startTour(openApp, 'discover', toSampleLogin('lucia'), '/discover');
    await app.press('Romantasy');
    await app.press(/^Enemies to lovers/);
    await app.press('Filtros');
    await app.audit('filters');
    await app.search('vampi');
    await app.check('Excluir Vampiros');
    await app.press(/^Ver \d+ libros/);
    await app.audit('results');
    await app.visit(/^Orden/, 'sort', 'Cerrar');
    await app.openLink(/^Alas de sangre/);
    await app.audit('book');
    await app.visit(/^Estado:/, 'status-sheet', 'Cerrar');
    for (const link of [/de promedio/, 'Romantasy', /^Empíreo/]) {
      await app.openLink(link);
      await app.audit('book-link');
      await app.press('Volver');
    }
    await app.page.mouse.move(150, 400);
    await app.page.mouse.wheel(0, 800);
    await app.audit('reviews');
    await app.visit('Escribir reseña', 'review-composer');
    await app.openTab('Debates');
    await app.visit('Abrir debate', 'debate-composer');
    await app.openTab('Videos');
    await app.press('Grabar video');
    await app.audit('video-source');
    await app.visit('Grabar ahora', 'camera');
    await app.pickFile('Elegir de la galería', 'clip.mp4', createClip());
    await app.audit('video-preview');
    await app.page.goto('/discover');
    await app.search('9789870000020');
    await expect(app.findText('Sin resultados')).toBeVisible();
    await app.audit('no-results');
    await app.visit('Sugerir este libro', 'suggestion');
  });

  test(`${variant}: a full library`, async ({ openApp }) => {
    const app = await startTour(openApp, 'library', toSampleLogin('lucia'), '/library');
    await app.audit('reading');
    await app.press('Cambiar el estado de Rayuela');
    await app.press('Fechas y progreso');
    await app.audit('entry');
    await app.visit('Fecha de inicio', 'date-picker', 'Cerrar');
    await app.press('Volver');
    await app.visit(/^Quién ve tu biblioteca/, 'visibility', 'Cerrar');
    await app.openTab(/^Quiero leer/);
    await app.visit('Elegí por mí', 'random-pick', 'Cerrar');
    await app.visit('Ver portadas', 'grid', 'Ver como lista');
    await app.press('Más opciones de la biblioteca');
    await app.press('Registro de lecturas');
    await app.find('radio').last().click();
    await app.audit('log');
    await app.press('Volver');
    await app.press('Más opciones de la biblioteca');
    await app.press('Importar de Goodreads o StoryGraph');
    await app.audit('import');
    await app.pickFile('Elegir el archivo CSV', 'export.csv', EXPORT);
    await app.audit('import-preview');
    await app.press('Importar');
    await app.visit('Ver los libros en espera', 'waiting');
  });

  test(`${variant}: the community`, async ({ openApp }) => {
    const app = await startTour(openApp, 'community', toSampleLogin('lucia'));
    await app.audit('feed');
    await app.openTab(/^Notificaciones/);
    await app.audit('notifications');
    await app.press('Mis debates');
    await app.audit('my-debates');
    await app.openLink(/^Nuestra parte de noche/);
    await app.audit('debate');
    await app.openLink('Perfil de Malena Sosa');
    await app.audit('profile');
    await app.visit(/^Seguidor/, 'followers');
    await app.visit(/^Leído/, 'reader-library');
    await app.page.goto('/feed');
    await app.press('Buscar lectores');
    await app.audit('reader-search');
    await app.search('bruno');
    await app.openLink(/^Bruno/);
    await app.audit('private-profile');
  });

  test(`${variant}: moderation`, async ({ openApp, backend }) => {
    const reader = await backend.createReader();
    await backend.hideByReports(
      await reader.post(`${await findBookPath(backend, 'rayuela')}/posts`, {
        body: 'Comprá seguidores baratos acá.',
      }),
    );
    await reader.post('/library/import', createForm(EXPORT));
    await backend.visitor.post('/usage', {
      searches: [{ term: 'la hija del ferroviario', hasResults: false }],
    });
    const app = await startTour(openApp, 'moderation', toSampleLogin('paula'));
    for (const button of ['Tu perfil', 'Ajustes', 'Moderación']) await app.press(button);
    await app.audit('menu');
    for (const list of ['Reportes', 'Libros más esperados', 'Búsquedas sin resultados'])
      await app.visit(list, 'list');
    await app.press('Géneros y tropos');
    await app.audit('tags');
    await app.visit('Romantasy', 'tag-editor');
    await app.press('Volver');
    await app.press('Sugerencias');
    await app.audit('suggestions');
    for (const decision of ['Aprobar', 'Unir', 'Rechazar']) await app.visit(decision, decision);
  });

  test(`${variant}: very long titles and names`, async ({ openApp, backend }) => {
    const reader = await backend.createReader({
      displayName: 'María de los Ángeles Fernández de la Torre y Ortiz',
    });
    const book = await backend.createBook({
      title:
        'Historia verdadera y extraordinariamente minuciosa de la conquista de una biblioteca interminable, con sus apéndices',
      authors: [
        'Bartolomé Maximiliano de la Santísima Trinidad Echeverría',
        'Otorrinolaringólogoelectroencefalografista',
      ],
      series: 'Crónicas completas de los reinos olvidados del otro lado del mar',
      genres: ['narrativa-contemporanea'],
      tropes: ['matrimonio-por-conveniencia', 'traicion'],
    });
    await reader.put(`/library/${book.id}`, { status: 'reading', today: TODAY });
    const debate = await reader.post(`/books/${book.id}/debates`, {
      question: `¿${'Por qué tan largo, '.repeat(6)}?`,
    });
    await reader.post(`/debates/${debate.id}/answers`, { body: 'A'.repeat(120) });
    const app = await startTour(openApp, 'long', reader);
    for (const path of [
      `/books/${book.id}`,
      `/debates/${debate.id}`,
      `/readers/${reader.id}`,
      '/library',
      '/discover',
    ]) {
      await app.page.goto(path);
      if (path === '/discover') await app.search('historia verdadera');
      await app.audit(path.split('/')[1]);
    }
  });

  test(`${variant}: loading, failed and offline states`, async ({ openApp, backend }) => {
    const bookPath = await findBookPath(backend, 'ficciones');
    const app = await startTour(openApp, 'states', toSampleLogin('lucia'));
    const paths = ['/feed', bookPath, '/notifications'];
    await backend.visitor.put('/dev/faults', { delayMs: 3000 });
    for (const path of paths) {
      await app.page.goto(path);
      await expect(app.find('progressbar', 'Cargando')).toBeVisible();
      await app.audit('loading', { isLoading: true });
    }
    await backend.visitor.put('/dev/faults', { failWith: 500 });
    for (const path of paths) {
      await app.page.goto(path);
      await expect(app.find('button', 'Reintentar')).toBeVisible();
      await app.audit('failed');
    }
    await app.setOffline(true);
    for (const tab of ['Inicio', 'Descubrir', 'Biblioteca']) {
      await app.openTab(tab);
      await app.audit('offline');
    }
  });
}
