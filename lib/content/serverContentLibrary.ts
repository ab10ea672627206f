import { BUNDLED_VERSIONS } from '@/lib/content/bundledVersions';
import { createContentApi } from '@/lib/content/contentApi';
import { type ContentLibrary, createContentLibrary } from '@/lib/content/contentLibrary';
import type { PackFiles } from '@/lib/device/packFiles';
import type { KeyValueStorage } from '@/lib/storage/versionedStorage';

interface ServerContentLibraryOptions {
  serverUrl: string;
  packFiles: PackFiles;
  storage: KeyValueStorage;
}

export function createServerContentLibrary({
  serverUrl,
  packFiles,
  storage,
}: ServerContentLibraryOptions): ContentLibrary {
  return createContentLibrary({
    packFiles,
    storage,
    contentApi: createContentApi(serverUrl),
    bundledVersions: BUNDLED_VERSIONS,
  });
}
