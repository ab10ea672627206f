import type { PackName } from '@/lib/content/types';

/** Packs are files because AsyncStorage on Android holds at most 2 MB a row. */
export interface PackFiles {
  readBundled(name: PackName): Promise<string>;
  /** Rejects when `fileName` does not exist. */
  readDownloaded(fileName: string): Promise<string>;
  /** Need not be atomic: the library verifies a file before it refers to it. */
  writeDownloaded(fileName: string, text: string): Promise<void>;
  listDownloaded(): Promise<string[]>;
  deleteDownloaded(fileName: string): Promise<void>;
  /** Lower-case hexadecimal digest of the UTF-8 encoding of `text`. */
  computeSha256(text: string): Promise<string>;
}
