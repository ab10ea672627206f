import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/contexts/ServicesContext';
import { useContentVersions } from '@/hooks/content/useContentVersions';
import { showToast } from '@/hooks/showToast';
import { refreshPrayerCity, usePrayerSettingsStore } from '@/stores/prayerSettingsStore';

/** Loads the cities pack only when it is newer than the stored city, whose zone may have changed. */
export const useCityRefresh = (): void => {
  const { t } = useTranslation();
  const { content } = useServices();
  const packVersion = useContentVersions().cities;
  const isStale = usePrayerSettingsStore(
    ({ city }) => city !== null && city.packVersion < packVersion,
  );

  useEffect(() => {
    if (!isStale) return;
    content
      .loadPack('cities')
      .then(refreshPrayerCity)
      .catch(() => showToast(t('prayer.city.refreshFailed'), 'error'));
  }, [content, isStale, packVersion, t]);
};
