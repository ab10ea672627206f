import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { readPackBodies } from '@/content/build/packBodies';
import { readYamlFile } from '@/content/build/sourceFiles';
import { packSourceSchema } from '@/lib/content/packSchemas';
import {
  type ManifestEntry,
  PACK_NAMES,
  type PackName,
  type PackRevision,
  type PackSource,
} from '@/lib/content/types';

export interface BuiltPack {
  entry: ManifestEntry;
  /** False when the pack's bytes differ from those recorded for its version. */
  isRecorded: boolean;
}

const serializePack = (
  name: PackName,
  version: number,
  content: object,
): { text: string; entry: ManifestEntry } => {
  const text = JSON.stringify({ name, version, ...content });
  const sha256 = createHash('sha256').update(text).digest('hex');
  return { text, entry: { name, version, sha256, sizeBytes: Buffer.byteLength(text) } };
};

/** A running server or bundler never sees a half-written file. */
const writeFileAtomically = (filePath: string, text: string): void => {
  const temporaryPath = `${filePath}.${process.pid}.tmp`;
  writeFileSync(temporaryPath, text);
  renameSync(temporaryPath, filePath);
};

const formatJson = (value: unknown): string => `${JSON.stringify(value, null, 2)}\n`;

/**
 * Writes the packs and the manifest to `contentDirectory`/packs. Each pack in `packsToRecord` whose
 * bytes differ from versions.json gets the next version, or version 1 if it has no record.
 */
export const buildContent = (
  contentDirectory: string,
  packsToRecord: readonly PackName[] = [],
): BuiltPack[] => {
  const versionsPath = path.join(contentDirectory, 'versions.json');
  const revisions: Partial<Record<PackName, PackRevision>> = existsSync(versionsPath)
    ? JSON.parse(readFileSync(versionsPath, 'utf8'))
    : {};
  const bodies = readPackBodies(contentDirectory);

  const packs = PACK_NAMES.map((name) => {
    const sourcePath = path.join(contentDirectory, 'sources', `${name}.yaml`);
    const source = readYamlFile<PackSource>(sourcePath, packSourceSchema);
    const content = { source, ...bodies[name] };
    const revision = revisions[name];
    const pack = serializePack(name, revision?.version ?? 1, content);
    const isRecorded = pack.entry.sha256 === revision?.sha256;
    if (isRecorded || !packsToRecord.includes(name)) return { ...pack, isRecorded };

    const nextPack = serializePack(name, (revision?.version ?? 0) + 1, content);
    revisions[name] = { version: nextPack.entry.version, sha256: nextPack.entry.sha256 };
    return { ...nextPack, isRecorded: true };
  });

  const outputDirectory = path.join(contentDirectory, 'packs');
  mkdirSync(outputDirectory, { recursive: true });
  for (const { entry, text } of packs) {
    writeFileAtomically(path.join(outputDirectory, `${entry.name}.pack`), text);
  }
  // The manifest goes last, so that it never announces a pack that is not there yet.
  const manifest = { packs: packs.map(({ entry }) => entry) };
  writeFileAtomically(path.join(outputDirectory, 'manifest.json'), formatJson(manifest));
  if (packsToRecord.length > 0) writeFileAtomically(versionsPath, formatJson(revisions));
  return packs.map(({ entry, isRecorded }) => ({ entry, isRecorded }));
};
