import { BUNDLED_VERSIONS } from '@/lib/content/bundledVersions';
import {
  type ContentLibrary,
  type ContentLibraryOptions,
  createContentLibrary,
} from '@/lib/content/contentLibrary';
import { createFakeContentApi } from '@/test/fakes/contentApi';
import { createFakeKeyValueStorage } from '@/test/fakes/keyValueStorage';
import { createFakePackFiles } from '@/test/fakes/packFiles';

/** The real library over the built packs, with files, storage and server in memory. */
export function createFakeContentLibrary(
  overrides: Partial<ContentLibraryOptions> = {},
): ContentLibrary {
  return createContentLibrary({
    packFiles: createFakePackFiles(),
    storage: createFakeKeyValueStorage(),
    contentApi: createFakeContentApi(),
    bundledVersions: BUNDLED_VERSIONS,
    ...overrides,
  });
}
