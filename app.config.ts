import type { ConfigContext } from 'expo/config';

/**
 * Expo sets NODE_ENV to production while it bundles a release, locally and on EAS. The address is
 * compiled into the bundle, so a wrong one cannot be corrected after installation.
 */
const assertReleaseServerUrl = ({ NODE_ENV, EXPO_PUBLIC_SERVER_URL }: NodeJS.ProcessEnv): void => {
  if (NODE_ENV !== 'production') return;
  const url = URL.parse(EXPO_PUBLIC_SERVER_URL ?? '');
  if (url?.protocol !== 'https:') {
    throw new Error(
      'A release build needs an https address in EXPO_PUBLIC_SERVER_URL; ' +
        `received "${EXPO_PUBLIC_SERVER_URL ?? ''}".`,
    );
  }
};

export default ({ config }: ConfigContext): ConfigContext['config'] => {
  assertReleaseServerUrl(process.env);
  return config;
};
