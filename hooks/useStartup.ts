import { AmiriQuran_400Regular } from '@expo-google-fonts/amiri-quran/400Regular';
import { Sora_300Light } from '@expo-google-fonts/sora/300Light';
import { Sora_500Medium } from '@expo-google-fonts/sora/500Medium';
import { Sora_600SemiBold } from '@expo-google-fonts/sora/600SemiBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync } from 'expo-font';
import { useEffect, useState } from 'react';

import { applyLanguage } from '@/stores/applyLanguage';
import { hydrateStores } from '@/stores/persistedStores';
import { useProfileStore } from '@/stores/profileStore';

const FONTS = {
  AmiriQuran_400Regular,
  Sora_300Light,
  Sora_500Medium,
  Sora_600SemiBold,
  ...Ionicons.font,
};

interface Startup {
  status: 'loading' | 'error' | 'ready';
  retry(): void;
}

/** Loads what the first screen needs: fonts, stored state and the language. */
export const useStartup = (): Startup => {
  const [status, setStatus] = useState<Startup['status']>('loading');

  useEffect(() => {
    applyLanguage();
    return useProfileStore.subscribe(applyLanguage);
  }, []);

  useEffect(() => {
    if (status !== 'loading') return;
    Promise.all([loadAsync(FONTS), hydrateStores()]).then(
      () => setStatus('ready'),
      () => setStatus('error'),
    );
  }, [status]);

  return { status, retry: () => setStatus('loading') };
};
