import { BUNDLED_VERSIONS } from '@/lib/content/bundledVersions';
import { createFakeContentApi, createManifestEntry, createPackText } from '@/test/fakes/contentApi';
import { createFakeContentLibrary } from '@/test/fakes/contentLibrary';
import { createFakeKeyValueStorage } from '@/test/fakes/keyValueStorage';
import { createFakePackFiles } from '@/test/fakes/packFiles';

const createDevice = () => {
  const packFiles = createFakePackFiles();
  const storage = createFakeKeyValueStorage();
  const contentApi = createFakeContentApi();
  const launchApp = (bundledVersion = 1) => {
    packFiles.readBundled = async (name) => createPackText(name, { version: bundledVersion });
    const bundledVersions = { ...BUNDLED_VERSIONS, duas: bundledVersion };
    return createFakeContentLibrary({ packFiles, storage, contentApi, bundledVersions });
  };
  const publishDuas = (version: number, changes = {}) =>
    contentApi.publishPack('duas', version, createPackText('duas', { version, ...changes }));
  return { packFiles, storage, contentApi, launchApp, publishDuas };
};

/** A running app that has downloaded and loaded version 2 of the duas. */
const createUpdatedDevice = async () => {
  const device = createDevice();
  const library = device.launchApp();
  device.publishDuas(2);
  await library.checkForUpdates();
  await library.loadPack('duas');
  return { ...device, library };
};

type Device = ReturnType<typeof createDevice>;

const loadVersion = async (library) => (await library.loadPack('duas')).version;

describe('a successful update', () => {
  it('replaces a loaded pack and its version before it notifies listeners', async () => {
    const { library, publishDuas } = await createUpdatedDevice();
    const observedVersions = [];
    library.subscribe(() =>
      observedVersions.push([library.getLoadedPack('duas').version, library.getVersions().duas]),
    );
    publishDuas(3);

    expect(await library.checkForUpdates()).toEqual({ updatedPacks: ['duas'], errors: [] });
    expect(observedVersions).toEqual([[3, 3]]);
  });

  it('survives a restart', async () => {
    const { launchApp } = await createUpdatedDevice();

    expect(await loadVersion(launchApp())).toBe(2);
  });

  it('deletes the file that it replaces', async () => {
    const { library, publishDuas, packFiles } = await createUpdatedDevice();
    publishDuas(3);

    await library.checkForUpdates();

    expect(await packFiles.listDownloaded()).toEqual(['duas-3.pack']);
  });

  it('is not undone by a load that started before it', async () => {
    const { launchApp, publishDuas, packFiles } = createDevice();
    const library = launchApp();
    const text = await packFiles.readBundled('duas');
    packFiles.readBundled = () => new Promise((resolve) => setImmediate(resolve, text));
    publishDuas(2);

    await Promise.all([library.loadPack('duas'), library.checkForUpdates()]);

    expect(library.getLoadedPack('duas').version).toBe(2);
  });

  it('accepts a pack with a field that this app does not know', async () => {
    const { library, publishDuas } = await createUpdatedDevice();
    publishDuas(3, { audio: [] });

    await library.checkForUpdates();

    expect(await loadVersion(library)).toBe(3);
  });
});

describe('an update check', () => {
  it.each([
    ['the version in use', 'duas', 2],
    ['an older version', 'duas', 1],
    ['an unknown pack', '../duas', 9],
  ])('does not download %s', async (_, name, version) => {
    const { library, contentApi } = await createUpdatedDevice();
    contentApi.publishPack(name, version, '{}');
    const fetchPackText = jest.spyOn(contentApi, 'fetchPackText');

    expect(await library.checkForUpdates()).toEqual({ updatedPacks: [], errors: [] });
    expect(fetchPackText).not.toHaveBeenCalled();
  });

  it('is shared by concurrent callers', async () => {
    const { library, contentApi } = await createUpdatedDevice();
    const fetchManifest = jest.spyOn(contentApi, 'fetchManifest');

    await Promise.all([library.checkForUpdates(), library.checkForUpdates()]);

    expect(fetchManifest).toHaveBeenCalledTimes(1);
  });

  it('continues with the next pack after a failure', async () => {
    const { library, contentApi, publishDuas } = await createUpdatedDevice();
    contentApi.publishPack('quran', 99, '{');
    publishDuas(3);

    expect((await library.checkForUpdates()).updatedPacks).toEqual(['duas']);
  });
});

describe('a failed update', () => {
  const newText = createPackText('duas', { version: 3 });
  const rejectWith = (message: string) => () => Promise.reject(new Error(message));

  const failures: [string, string, (device: Device) => unknown][] = [
    ['no network', 'offline', (d) => (d.contentApi.fetchManifest = rejectWith('offline'))],
    ['a lost connection', 'reset', (d) => (d.contentApi.fetchPackText = rejectWith('reset'))],
    [
      'a truncated download',
      'checksum',
      (d) => (d.contentApi.fetchPackText = async () => newText.slice(0, 5000)),
    ],
    [
      'a corrupt download',
      'checksum',
      (d) => (d.contentApi.fetchPackText = async () => newText.replace('Allah', 'Alloh')),
    ],
    ['an unparseable pack', 'JSON', (d) => d.contentApi.publishPack('duas', 3, '{"name":')],
    ['a malformed item', 'duas.items[0]', (d) => d.publishDuas(3, { items: [{ id: 'a' }] })],
    ['an empty pack', '"items" must contain', (d) => d.publishDuas(3, { items: [] })],
    ['a pack of another name', '"name" must be', (d) => d.publishDuas(3, { name: 'cities' })],
    ['a pack of another version', '"version" must be', (d) => d.publishDuas(3, { version: 4 })],
    [
      'an oversized pack',
      'the limit is 32000000',
      (d) => {
        const entry = { ...createManifestEntry('duas', 3, newText), sizeBytes: 32_000_001 };
        d.contentApi.fetchManifest = async () => ({ packs: [entry] });
      },
    ],
    ['a full disk', 'ENOSPC', (d) => (d.packFiles.writeDownloaded = rejectWith('ENOSPC'))],
    [
      'a silently truncated write',
      'duas-3.pack does not match',
      ({ packFiles }) => {
        packFiles.writeDownloaded = async (fileName, text) =>
          void packFiles.downloadedFiles.set(fileName, text.slice(0, 5000));
      },
    ],
    ['a full database', 'SQLITE_FULL', (d) => (d.storage.setItem = rejectWith('SQLITE_FULL'))],
  ];

  it.each(failures)('keeps the previous version after %s', async (_, cause, injectFailure) => {
    const device = await createUpdatedDevice();
    device.publishDuas(3);
    injectFailure(device);

    const { errors } = await device.library.checkForUpdates();

    expect(errors.map(String)).toEqual([expect.stringContaining(cause)]);
    expect(await loadVersion(device.library)).toBe(2);
    expect(await loadVersion(device.launchApp())).toBe(2);
    expect(await device.packFiles.listDownloaded()).toEqual(['duas-2.pack']);
  });

  it.each([
    ['during the file write', 5000],
    ['between the file write and the record', Infinity],
  ])('keeps the previous version after a kill %s, then recovers', async (_, writtenLength) => {
    const { library, packFiles, publishDuas, launchApp } = await createUpdatedDevice();
    publishDuas(3);
    await new Promise<void>((resolve) => {
      jest.spyOn(packFiles, 'writeDownloaded').mockImplementationOnce((fileName, text) => {
        packFiles.downloadedFiles.set(fileName, text.slice(0, writtenLength));
        resolve();
        return new Promise(() => undefined);
      });
      void library.checkForUpdates();
    });

    const relaunchedLibrary = launchApp();

    expect(await loadVersion(relaunchedLibrary)).toBe(2);
    await relaunchedLibrary.checkForUpdates();
    expect(await loadVersion(relaunchedLibrary)).toBe(3);
  });
});

describe('a stored download', () => {
  it.each<[string, (device: Device) => unknown]>([
    ['its file is corrupt', (d) => d.packFiles.downloadedFiles.set('duas-2.pack', '{}')],
    ['its file is missing', (d) => d.packFiles.downloadedFiles.clear()],
    ['its record is corrupt', (d) => d.storage.items.set('contentVersions', '{')],
    ['its record is unreadable', (d) => (d.storage.getItem = () => Promise.reject(new Error()))],
  ])('gives way to the bundled pack until the next check when %s', async (_, injectFailure) => {
    const device = await createUpdatedDevice();
    injectFailure(device);

    const library = device.launchApp();

    expect([await loadVersion(library), library.getVersions().duas]).toEqual([1, 1]);
    await library.checkForUpdates();
    expect(await loadVersion(library)).toBe(2);
  });

  it('gives way to a newer bundled pack after an app upgrade, and is deleted', async () => {
    const { launchApp, packFiles } = await createUpdatedDevice();

    const library = launchApp(3);
    await library.checkForUpdates();

    expect([await loadVersion(library), library.getVersions().duas]).toEqual([3, 3]);
    expect(await packFiles.listDownloaded()).toEqual([]);
  });
});
