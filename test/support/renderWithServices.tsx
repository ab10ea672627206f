import { render } from '@testing-library/react-native';

import { AppProviders } from '@/components/navigation/AppProviders';
import { ToastHost } from '@/components/ui/ToastHost';
import { createFakeCompass } from '@/test/fakes/compass';
import { createFakeContentLibrary } from '@/test/fakes/contentLibrary';
import { createFakeNotifications } from '@/test/fakes/notifications';
import { createFakeSystemSettings } from '@/test/fakes/systemSettings';
import { createFakeDevice } from '@/test/fakeServer/fakeDevice';

export const createFakeServices = (overrides = {}) => ({
  serverUrl: 'https://halka.example',
  roomSync: createFakeDevice().roomSync,
  content: createFakeContentLibrary(),
  compass: createFakeCompass(),
  haptics: { playCount: jest.fn(), playSelection: jest.fn(), playSuccess: jest.fn() },
  notifications: createFakeNotifications(),
  sharing: { shareText: jest.fn(async () => {}), copyText: jest.fn(async () => {}) },
  systemSettings: createFakeSystemSettings(),
  ...overrides,
});

/** A `wrapper` for `render`, `renderHook` and `renderRouter`. */
export const createWrapper = (services) =>
  function Wrapper({ children }) {
    return (
      <AppProviders services={services}>
        {children}
        <ToastHost />
      </AppProviders>
    );
  };

/** Renders `element` in English on fake services, and returns those services. */
export const renderWithServices = (element, overrides = {}) => {
  const services = createFakeServices(overrides);
  render(element, { wrapper: createWrapper(services) });
  return services;
};
