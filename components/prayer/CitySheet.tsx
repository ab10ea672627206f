import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CitySearch } from '@/components/prayer/CitySearch';
import { Sheet } from '@/components/ui/Sheet';
import type { PrayerCity } from '@/lib/cities/prayerCity';

interface Props {
  isOpen: boolean;
  selectedCityId?: string;
  /** The owner closes the sheet. */
  onSelect(city: PrayerCity): void;
  onClose(): void;
}

/** Its content mounts only while it is open, so the cities pack is not loaded before that. */
export const CitySheet = ({ isOpen, onClose, ...searchProps }: Props): ReactElement => {
  const { t } = useTranslation();
  return (
    <Sheet hasList isOpen={isOpen} onClose={onClose} title={t('prayer.city.title')}>
      <CitySearch {...searchProps} />
    </Sheet>
  );
};
