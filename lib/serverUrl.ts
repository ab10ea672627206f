export const DEVELOPMENT_SERVER_PORT = 8000;

interface ServerUrlSources {
  /** EXPO_PUBLIC_SERVER_URL at build time. */
  configuredUrl: string | undefined;
  /** `host:port` of the Expo development server that served the bundle, if one did. */
  bundlerHostUri: string | undefined;
}

/** In development the server runs beside the bundler, so a phone needs no configuration. */
export const resolveServerUrl = ({ configuredUrl, bundlerHostUri }: ServerUrlSources): string => {
  if (configuredUrl) return configuredUrl.replace(/\/+$/, '');
  if (!bundlerHostUri) throw new Error('EXPO_PUBLIC_SERVER_URL was not set for this build');
  return `http://${new URL(`http://${bundlerHostUri}`).hostname}:${DEVELOPMENT_SERVER_PORT}`;
};
