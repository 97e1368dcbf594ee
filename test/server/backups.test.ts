import {setUpTestServer, STORAGE_KINDS} from '../support/testServer';
import {createPairedClient} from './support/apiClient';
import {buildBackupFile, MONDAY, TUESDAY} from './support/fixtures';

describe.each(STORAGE_KINDS)('on %s storage', storage => {
  const server = setUpTestServer({storage});
  let client;
  beforeEach(async () => {
    client = await createPairedClient(server);
  });

  function uploadFile(fileName: string, file = buildBackupFile()) {
    return client.request('PUT', `/backups/${fileName}`, file);
  }

  async function listFileNames() {
    return (await client.listBackups()).map(({fileName}) => fileName);
  }

  test('lists an uploaded file with its header', async () => {
    const {body} = await uploadFile('a.json');

    expect(await client.listBackups()).toEqual([
      {
        id: body.id,
        createdAt: MONDAY,
        edition: 'Checkwright 1.0.0 (iOS)',
        schemaVersion: 2,
        fileName: 'a.json',
        sizeBytes: buildBackupFile().length,
      },
    ]);
  });

  test('lists the newest backup first', async () => {
    await uploadFile('tuesday.json', buildBackupFile({createdAt: TUESDAY}));
    await uploadFile('monday.json');

    expect(await listFileNames()).toEqual(['tuesday.json', 'monday.json']);
  });

  test('returns a file byte for byte', async () => {
    const file = `\uFEFF ${buildBackupFile({note: 'Café 💵'})}\r\n`;
    const {body} = await uploadFile('a.json', file);

    const {bytes} = await client.request('GET', `/backups/${body.id}`);

    expect(bytes).toEqual(Buffer.from(file));
  });

  test('a repeated upload stores one backup', async () => {
    const first = await uploadFile('a.json');

    expect((await uploadFile('a.json')).body).toEqual(first.body);
    expect(await listFileNames()).toEqual(['a.json']);
  });

  test('never overwrites a file with other content', async () => {
    await uploadFile('a.json');

    const response = await uploadFile(
      'a.json',
      buildBackupFile({accounts: []}),
    );

    expect(response).toMatchObject({status: 409, body: {error: 'conflict'}});
  });

  test.each([
    [
      'a truncated file',
      'a.json',
      buildBackupFile().slice(0, -5),
      /not complete JSON/,
    ],
    ['an empty file', 'a.json', '', /not complete JSON/],
    ['another kind of file', 'a.json', '{"name": "x"}', /schemaVersion/],
    ['a path as the name', '..%2Fa.json', buildBackupFile(), /fileName/],
  ])('refuses %s', async (_name, fileName, file, message) => {
    const response = await uploadFile(fileName, file);

    expect(response.status).toBe(400);
    expect(response.body.message).toMatch(message);
  });

  test('prunes automatic backups past 30, and no manual one', async () => {
    await uploadFile('manual.json');
    for (let index = 1; index <= 31; index++) {
      await uploadFile(`${index}-auto.json`);
    }

    const fileNames = await listFileNames();

    expect(fileNames).toHaveLength(31);
    expect(fileNames).toContain('manual.json');
    expect(fileNames).not.toContain('1-auto.json');
  });

  test('a deleted backup is not found', async () => {
    const {body} = await uploadFile('a.json');

    await client.request('DELETE', `/backups/${body.id}`);

    expect((await client.request('GET', `/backups/${body.id}`)).status).toBe(
      404,
    );
  });
});
