import bundledRevisions from '@/content/versions.json';
import { type ContentVersions, PACK_NAMES } from '@/lib/content/types';

export const BUNDLED_VERSIONS = Object.fromEntries(
  PACK_NAMES.map((name) => [name, bundledRevisions[name].version]),
) as ContentVersions;
