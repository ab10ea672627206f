import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { useStackOptions } from '@/components/navigation/useStackOptions';
import { useProfileStore } from '@/stores/profileStore';

export const RootStack = (): ReactElement => {
  const isOnboarded = useProfileStore((profile) => profile.nickname !== null);

  return (
    <Stack screenOptions={{ ...useStackOptions(), animation: 'fade' }}>
      <Stack.Protected guard={isOnboarded}>
        <Stack.Screen name="(tabs)" />
      </Stack.Protected>
      <Stack.Protected guard={!isOnboarded}>
        <Stack.Screen name="onboarding" />
      </Stack.Protected>
    </Stack>
  );
};
