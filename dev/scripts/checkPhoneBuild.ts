/** `npm run check:phone`: builds what can be built without a platform SDK, and inspects it. */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { PACK_NAMES } from '@/lib/content/types';

const PLATFORMS = ['android', 'ios'];
const FORBIDDEN_ANDROID_PERMISSIONS = /LOCATION|ACTIVITY_RECOGNITION|BODY_SENSORS|AD_ID/;
const FORBIDDEN_IOS_KEYS = /^NS(Location|Motion|UserTracking)/;
const TOOLING_SOURCES = /^\/?(dev|test|bench)\/|\/__tests__\//;

type ManifestPermission = { $: { 'android:name': string; 'tools:node'?: string } };

const runExpo = (args: string[], serverUrl = 'https://halka.example'): string =>
  execFileSync('npx', ['expo', ...args], {
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_SERVER_URL: serverUrl,
    },
    encoding: 'utf8',
    stdio: 'pipe',
  });

const listFiles = (directory: string, suffix: string): string[] =>
  readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith(suffix))
    .map((file) => path.join(directory, file));

/** Gradle merges these into the app's manifest, except those that the app's manifest removes. */
const listLibraryPermissions = (): string[] =>
  listFiles('node_modules', path.join('android', 'src', 'main', 'AndroidManifest.xml')).flatMap(
    (file) =>
      readFileSync(file, 'utf8').match(/(?<=<uses-permission\s+android:name=")[^"]+/g) ?? [],
  );

const checkPermissions = (): void => {
  const { android, ios } = JSON.parse(runExpo(['config', '--type', 'introspect', '--json']))
    ._internal.modResults;
  const declared: ManifestPermission[] = android.manifest.manifest['uses-permission'];
  const removedNames = declared
    .filter(({ $ }) => $['tools:node'] === 'remove')
    .map(({ $ }) => $['android:name']);
  const requestedNames = [
    ...new Set([...declared.map(({ $ }) => $['android:name']), ...listLibraryPermissions()]),
  ].filter((name) => !removedNames.includes(name));

  console.log(`Android permissions: ${requestedNames.join(', ')}`);
  assert.deepEqual(
    requestedNames.filter((name) => FORBIDDEN_ANDROID_PERMISSIONS.test(name)),
    [],
  );
  assert.deepEqual(
    Object.keys(ios.infoPlist).filter((key) => FORBIDDEN_IOS_KEYS.test(key)),
    [],
  );
};

const checkBundles = (outputDirectory: string): void => {
  const exportArgs = ['export', '--source-maps', '--output-dir', outputDirectory];
  // Hermes's compiler has no binary for Linux on Arm.
  if (process.platform === 'linux' && process.arch === 'arm64') exportArgs.push('--no-bytecode');

  assert.throws(() => runExpo(exportArgs, 'http://halka.example'), /needs an https address/);
  runExpo(exportArgs);

  const { fileMetadata } = JSON.parse(
    readFileSync(path.join(outputDirectory, 'metadata.json'), 'utf8'),
  );
  for (const platform of PLATFORMS) {
    const { bundle, assets }: { bundle: string; assets: { ext: string }[] } =
      fileMetadata[platform];
    const { sources }: { sources: string[] } = JSON.parse(
      readFileSync(path.join(outputDirectory, `${bundle}.map`), 'utf8'),
    );
    const projectSources = sources.filter((source) => !source.includes('node_modules/'));

    console.log(`${platform} bundle: ${projectSources.length} project modules`);
    assert(projectSources.includes('/Root.tsx'), `The ${platform} source map lacks /Root.tsx`);
    assert.deepEqual(
      projectSources.filter((source) => TOOLING_SOURCES.test(source)),
      [],
    );
    assert.equal(assets.filter(({ ext }) => ext === 'pack').length, PACK_NAMES.length);
  }
};

checkPermissions();
checkBundles('dist');
