import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { connectSocket } from './support/sockets';
import { createClient, createForm, PASSWORD, startTestBackend } from './support/testBackend';

const backend = await startTestBackend();
const { visitor, createReader, query } = backend;
const signIn = (email, password) => visitor.request('POST', '/auth/login', { email, password });

describe('sign-up', () => {
  test('returns a working session', async () => {
    const { token } = await visitor.post('/auth/signup', {
      email: ' Lu@Example.test',
      password: PASSWORD,
      username: 'Lu_lee',
    });
    expect(await createClient(backend.url, token).get('/account')).toMatchObject({
      email: 'lu@example.test',
      username: 'lu_lee',
      libraryPublic: true,
      isModerator: false,
    });
  });

  test('stores only hashes of the password and the token', async () => {
    const { token, user } = await visitor.post('/auth/signup', {
      email: 'hash@example.test',
      password: PASSWORD,
      username: 'hash',
    });
    const [row] = await query(
      `select password_hash, token_hash = sha256(convert_to($2, 'UTF8')) as is_hashed
       from users join sessions on user_id = users.id where users.id = $1`,
      [user.id, token],
    );
    expect(row).toEqual({ password_hash: expect.stringMatching(/^\$argon2id\$/), is_hashed: true });
  });

  test.each(['email', 'username'])('refuses a taken %s in any case', async field => {
    const existing = await createReader();
    const input = {
      email: 'otra@example.test',
      username: 'otra',
      password: PASSWORD,
      [field]: existing[field].toUpperCase(),
    };
    expect(await visitor.request('POST', '/auth/signup', input)).toMatchObject({
      status: 409,
      body: { code: `${field}_taken` },
    });
  });
});

describe('sessions', () => {
  test('a wrong password and an unknown e-mail get the same answer', async () => {
    const wrongPassword = await signIn((await createReader()).email, 'incorrecta');
    expect(wrongPassword.status).toBe(401);
    expect((await signIn('nadie@example.test', 'incorrecta')).body).toEqual(wrongPassword.body);
  });

  test('sign-in is throttled after ten failures for one e-mail', async () => {
    const { email } = await createReader();
    await Promise.all(Array.from({ length: 10 }, () => signIn(email, 'incorrecta')));
    expect((await signIn(email, PASSWORD)).status).toBe(429);
  });

  test('signing out ends only that session', async () => {
    const reader = await createReader();
    const otherDevice = createClient(
      backend.url,
      (await signIn(reader.email, PASSWORD)).body.token,
    );
    await reader.post('/auth/logout');
    expect((await reader.request('GET', '/account')).status).toBe(401);
    expect((await otherDevice.request('GET', '/account')).status).toBe(200);
  });

  test.each([
    [89, 200],
    [91, 401],
  ])('a session idle for %i days gets %i', async (days, expected) => {
    const reader = await createReader();
    await query(
      'update sessions set last_used_at = now() - make_interval(days => $2) where user_id = $1',
      [reader.id, days],
    );
    expect((await reader.request('GET', '/account')).status).toBe(expected);
  });

  test('logs hold no token, password or query string', async () => {
    const reader = await createReader();
    await signIn(reader.email, PASSWORD);
    await reader.get('/books?q=confidencial');
    await reader.request('GET', '/missing?q=confidencial');
    const log = backend.logLines.join('');
    expect(log).toContain('"route":"/books"');
    for (const secret of [reader.token, reader.email, PASSWORD, 'confidencial'])
      expect(log).not.toContain(secret);
  });
});

describe('password reset', () => {
  const listMails = email =>
    backend.onMail.mock.calls.flat().filter(mail => mail.to.includes(email));
  const confirmReset = (email, code) =>
    visitor.request('POST', '/auth/reset/confirm', { email, code, password: 'una nueva clave' });

  async function requestCode(email, expectedMailCount = 1) {
    await visitor.post('/auth/reset', { email });
    await expect.poll(() => listMails(email)).toHaveLength(expectedMailCount);
    return /\d{6}/.exec(listMails(email).at(-1).text)[0];
  }

  test('the mailed code replaces the password', async () => {
    const { email } = await createReader();
    await confirmReset(email, await requestCode(email));
    expect((await signIn(email, 'una nueva clave')).status).toBe(200);
    expect((await signIn(email, PASSWORD)).status).toBe(401);
  });

  test('a code works once, even when sent twice at the same time', async () => {
    const { email } = await createReader();
    const code = await requestCode(email);
    const responses = await Promise.all([confirmReset(email, code), confirmReset(email, code)]);
    expect(responses.map(response => response.status).sort()).toEqual([204, 400]);
  });

  test('five wrong attempts invalidate the code', async () => {
    const { email } = await createReader();
    const code = await requestCode(email);
    for (let attempt = 0; attempt < 5; attempt++) await confirmReset(email, 'wrong');
    expect((await confirmReset(email, code)).body.code).toBe('invalid_reset_code');
  });

  test('an expired code is refused', async () => {
    const { email, id } = await createReader();
    const code = await requestCode(email);
    await query(
      "update password_resets set expires_at = now() - interval '1 second' where user_id = $1",
      [id],
    );
    expect((await confirmReset(email, code)).status).toBe(400);
  });

  test('a reset ends every session and socket', async () => {
    const reader = await createReader();
    const { socket } = await connectSocket(backend.url, reader.token);
    await confirmReset(reader.email, await requestCode(reader.email));
    expect((await reader.request('GET', '/account')).status).toBe(401);
    await expect.poll(() => socket.connected).toBe(false);
  });

  test('an unknown e-mail gets the same reply', async () => {
    expect(
      (await visitor.request('POST', '/auth/reset', { email: 'nadie@example.test' })).status,
    ).toBe(204);
  });

  test('a mail that the SMTP server refuses is sent again', async () => {
    const { email } = await createReader();
    backend.onMail.mockImplementationOnce(() => {
      throw new Error('Mailbox busy');
    });
    expect((await confirmReset(email, await requestCode(email, 2))).status).toBe(204);
  });
});

describe('avatar', () => {
  const createImage = (width, height) =>
    sharp({ create: { width, height, channels: 3, background: 'teal' } });

  test('is re-encoded without metadata', async () => {
    const photo = await createImage(900, 600)
      .withExif({ IFD0: { Copyright: 'private' } })
      .jpeg()
      .toBuffer();
    const { avatarUrl } = await (await createReader()).put('/account/avatar', createForm(photo));
    const { width, height, exif } = await sharp(
      (await visitor.request('GET', avatarUrl)).bytes,
    ).metadata();
    expect({ width, height, exif }).toEqual({ width: 400, height: 400, exif: undefined });
  });

  test('is deleted when replaced', async () => {
    const reader = await createReader();
    const image = await createImage(10, 10).png().toBuffer();
    const { avatarUrl } = await reader.put('/account/avatar', createForm(image));
    await reader.put('/account/avatar', createForm(image));
    await expect.poll(async () => (await visitor.request('GET', avatarUrl)).status).toBe(404);
  });

  test.each([
    ['an SVG', () => '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>', 400],
    ['too many pixels', () => createImage(8000, 8000).png().toBuffer(), 400],
    ['too many bytes', () => Buffer.alloc(10 * 1024 * 1024 + 1), 413],
  ])('is refused for %s', async (_, createFile, expected) => {
    const response = await (
      await createReader()
    ).request('PUT', '/account/avatar', createForm(await createFile()));
    expect(response.status).toBe(expected);
  });
});
