import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { startTemporaryServer, type TemporaryServer } from '@/dev/scripts/serverProcess';
import { BUNDLED_VERSIONS } from '@/lib/content/bundledVersions';
import { createServerContentLibrary } from '@/lib/content/serverContentLibrary';
import { type Manifest, PACK_NAMES, type PackName } from '@/lib/content/types';
import { createManifestEntry, createPackText } from '@/test/fakes/contentApi';
import { createFakeKeyValueStorage } from '@/test/fakes/keyValueStorage';
import { BUILT_PACKS_DIRECTORY, createFakePackFiles, readBuiltPack } from '@/test/fakes/packFiles';

const directory = mkdtempSync(path.join(tmpdir(), 'halka-packs-'));
let server: TemporaryServer;

const getPackPath = (name: PackName) => path.join(directory, `${name}.pack`);

const publishNextVersion = (name: PackName, changes = {}) => {
  const version = BUNDLED_VERSIONS[name] + 1;
  const text = createPackText(name, { version, ...changes });
  const manifestPath = path.join(directory, 'manifest.json');
  const manifest: Manifest = JSON.parse(readFileSync(manifestPath, 'utf8'));
  const otherEntries = manifest.packs.filter((entry) => entry.name !== name);
  writeFileSync(getPackPath(name), text);
  writeFileSync(
    manifestPath,
    JSON.stringify({ packs: [...otherEntries, createManifestEntry(name, version, text)] }),
  );
};

const launchApp = () =>
  createServerContentLibrary({
    serverUrl: server.url,
    packFiles: createFakePackFiles(),
    storage: createFakeKeyValueStorage(),
  });

const restoreBuiltPacks = () => cpSync(BUILT_PACKS_DIRECTORY, directory, { recursive: true });

beforeAll(async () => {
  restoreBuiltPacks();
  server = await startTemporaryServer({ CONTENT_DIRECTORY: directory });
});
afterEach(restoreBuiltPacks);
afterAll(async () => {
  await server.stop();
  rmSync(directory, { recursive: true });
});

describe('content updates from the real server', () => {
  it('deliver a corrected dua to a running app', async () => {
    const library = launchApp();
    await library.loadPack('duas');
    expect(await library.checkForUpdates()).toEqual({ updatedPacks: [], errors: [] });
    const [firstDua, ...otherDuas] = readBuiltPack('duas').items;
    publishNextVersion('duas', {
      items: [{ ...firstDua, transliteration: 'Düzeltilmiş okunuş' }, ...otherDuas],
    });

    expect(await library.checkForUpdates()).toEqual({ updatedPacks: ['duas'], errors: [] });
    expect(library.getLoadedPack('duas').items[0].transliteration).toBe('Düzeltilmiş okunuş');
  });

  it('deliver every pack at full size', async () => {
    PACK_NAMES.forEach((name) => publishNextVersion(name));

    expect(await launchApp().checkForUpdates()).toEqual({ updatedPacks: PACK_NAMES, errors: [] });
  });

  it("keep the bundled pack when the server's file is truncated", async () => {
    publishNextVersion('cevsen');
    writeFileSync(getPackPath('cevsen'), '{"name":"cevsen"');
    const library = launchApp();

    expect((await library.checkForUpdates()).errors).toHaveLength(1);
    expect((await library.loadPack('cevsen')).version).toBe(BUNDLED_VERSIONS.cevsen);
  });
});
