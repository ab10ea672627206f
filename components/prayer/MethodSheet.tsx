import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MethodChoice } from '@/components/prayer/MethodChoice';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useLanguage } from '@/hooks/useLanguage';
import { formatCityLabel } from '@/lib/cities/prayerCity';
import { setPrayerMethod, usePrayerSettingsStore } from '@/stores/prayerSettingsStore';

interface Props {
  isOpen: boolean;
  onClose(): void;
}

/** Changes the stored method as soon as one is chosen. */
export const MethodSheet = ({ isOpen, onClose }: Props): ReactElement | null => {
  const { t } = useTranslation();
  const language = useLanguage();
  const { city, method } = usePrayerSettingsStore();
  if (!city) return null;

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('prayer.method.title')}>
      <Text color="textSecondary">{formatCityLabel(city, language)}</Text>
      <MethodChoice city={city} method={method} onChange={setPrayerMethod} />
      <Text variant="footnote" color="textSecondary">
        {t('prayer.method.note')}
      </Text>
      <Button label={t('prayer.method.done')} onPress={onClose} />
    </Sheet>
  );
};
