import { digestStringAsync } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';

import { resolveBundledPackUri } from '@/lib/device/expo/bundledPacks';
import { expoPackFiles } from '@/lib/device/expo/packFiles';

// Only Metro can import a `.pack` asset. The file system is expo-file-system's in-memory mock.
jest.mock('@/lib/device/expo/bundledPacks', () => ({ resolveBundledPackUri: jest.fn() }));
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  digestStringAsync: jest.fn(),
}));

afterEach(async () => {
  for (const fileName of await expoPackFiles.listDownloaded()) {
    await expoPackFiles.deleteDownloaded(fileName);
  }
});

describe('expoPackFiles', () => {
  it("reads a bundled pack from its asset's file", async () => {
    const assetFile = new File(Paths.cache, 'asset.pack');
    assetFile.write('{"name":"duas"}');
    jest.mocked(resolveBundledPackUri).mockResolvedValue(assetFile.uri);

    expect(await expoPackFiles.readBundled('duas')).toBe('{"name":"duas"}');
  });

  it('replaces the whole content of an existing download', async () => {
    await expoPackFiles.writeDownloaded('duas-2.pack', 'a longer, earlier text');
    await expoPackFiles.writeDownloaded('duas-2.pack', 'Cevşen');

    expect(await expoPackFiles.readDownloaded('duas-2.pack')).toBe('Cevşen');
  });

  it('lists the downloads that were not deleted', async () => {
    await expoPackFiles.writeDownloaded('duas-2.pack', '{}');
    await expoPackFiles.writeDownloaded('duas-3.pack', '{}');

    await expoPackFiles.deleteDownloaded('duas-2.pack');

    expect(await expoPackFiles.listDownloaded()).toEqual(['duas-3.pack']);
  });

  it('rejects a read of a missing download', async () => {
    await expect(expoPackFiles.readDownloaded('duas-9.pack')).rejects.toThrow();
  });

  it('computes SHA-256 natively', async () => {
    await expoPackFiles.computeSha256('text');

    expect(digestStringAsync).toHaveBeenCalledWith('SHA-256', 'text');
  });
});
