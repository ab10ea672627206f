import type { BuiltPack } from '@/content/build/buildContent';
import { CONTENT_DIRECTORY } from '@/content/build/sourceFiles';

/** Lets a command work on a copy of content/. */
export const CONTENT_DIRECTORY_OPTION = {
  'content-directory': { type: 'string', default: CONTENT_DIRECTORY },
} as const;

/** Prints the packs that `build` wrote, or its error without a stack trace and with exit code 1. */
export const runBuildCommand = (build: () => BuiltPack[]): void => {
  try {
    for (const { entry, isRecorded } of build()) {
      const sizeKilobytes = Math.round(entry.sizeBytes / 1000);
      const warning = isRecorded ? '' : ' (changed: run `npm run content:build -- --record`)';
      console.log(`${entry.name}: version ${entry.version}, ${sizeKilobytes} kB${warning}`);
    }
  } catch (error) {
    console.error((error as Error).message);
    process.exitCode = 1;
  }
};
