import { BUNDLED_VERSIONS } from '@/lib/content/bundledVersions';
import { createFakeContentLibrary } from '@/test/fakes/contentLibrary';
import { createFakePackFiles } from '@/test/fakes/packFiles';

const setUp = () => {
  const packFiles = createFakePackFiles();
  const readBundled = jest.spyOn(packFiles, 'readBundled');
  return { readBundled, library: createFakeContentLibrary({ packFiles }) };
};

describe('ContentLibrary', () => {
  it('reads no pack at start-up or during an update check', async () => {
    const { library, readBundled } = setUp();

    await library.checkForUpdates();

    expect(readBundled).not.toHaveBeenCalled();
    expect(library.getLoadedPack('quran')).toBeUndefined();
  });

  it('reads a pack once for concurrent and later loads', async () => {
    const { library, readBundled } = setUp();

    const [first, second] = await Promise.all([library.loadPack('duas'), library.loadPack('duas')]);

    expect(second).toBe(first);
    expect(await library.loadPack('duas')).toBe(first);
    expect(readBundled.mock.calls).toEqual([['duas']]);
  });

  it('returns a loaded pack synchronously', async () => {
    const { library } = setUp();

    await library.loadPack('quran-index');

    expect(library.getLoadedPack('quran-index').items[0].name.tr).toBe('Fâtiha');
  });

  it('reads again after a failed load', async () => {
    const { library, readBundled } = setUp();
    readBundled.mockRejectedValueOnce(new Error('EIO'));

    await expect(library.loadPack('duas')).rejects.toThrow('EIO');
    await expect(library.loadPack('duas')).resolves.toMatchObject({ name: 'duas' });
  });

  it('does not notify a listener that has unsubscribed', async () => {
    const { library } = setUp();
    const listener = jest.fn();

    library.subscribe(listener)();
    await library.loadPack('duas');

    expect(listener).not.toHaveBeenCalled();
  });

  it('keeps the versions object while no version changes', async () => {
    const { library } = setUp();

    await library.loadPack('duas');

    expect(library.getVersions()).toBe(BUNDLED_VERSIONS);
  });
});
