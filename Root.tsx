import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

import { AppProviders } from '@/components/navigation/AppProviders';
import type { Services } from '@/lib/services';

const routes = require.context('./app', true, /\.tsx$/);

interface Props {
  services: Services;
}

/** The whole app, on the services that an entry point hands in. */
export const Root = ({ services }: Props): ReactElement => (
  <AppProviders services={services}>
    <ExpoRoot context={routes} />
  </AppProviders>
);
