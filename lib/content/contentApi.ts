import { create as createAxiosClient } from 'axios';
import Joi from 'joi';

import { positiveIntegerSchema, STRICT_VALIDATION } from '@/lib/content/packSchemas';
import type { Manifest, PackName } from '@/lib/content/types';

const MANIFEST_TIMEOUT_MS = 10_000;
const PACK_TIMEOUT_MS = 120_000;

const manifestSchema = Joi.object<Manifest>({
  packs: Joi.array().items(
    Joi.object({
      name: Joi.string(),
      version: positiveIntegerSchema,
      sha256: Joi.string(),
      sizeBytes: positiveIntegerSchema,
    }).optional(),
  ),
});

export interface ContentApi {
  fetchManifest(): Promise<Manifest>;
  /** The unparsed body, which is what the manifest's checksum covers. */
  fetchPackText(name: PackName): Promise<string>;
}

/** Has a client of its own, apart from the room API's, so that no request carries an identity. */
export function createContentApi(serverUrl: string): ContentApi {
  const client = createAxiosClient({ baseURL: serverUrl, withCredentials: false });
  return {
    fetchManifest: async () => {
      const { data } = await client.get('/content/manifest', { timeout: MANIFEST_TIMEOUT_MS });
      return manifestSchema.validateAsync(data, { ...STRICT_VALIDATION, allowUnknown: true });
    },
    fetchPackText: async (name) => {
      const { data } = await client.get<string>(`/content/${name}`, {
        timeout: PACK_TIMEOUT_MS,
        responseType: 'text',
      });
      return data;
    },
  };
}
