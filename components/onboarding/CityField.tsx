import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CitySheet } from '@/components/prayer/CitySheet';
import { FieldError } from '@/components/ui/FieldError';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { useLanguage } from '@/hooks/useLanguage';
import { formatCityLabel, type PrayerCity } from '@/lib/cities/prayerCity';

interface Props {
  city: PrayerCity | undefined;
  hasError: boolean;
  onChange(city: PrayerCity): void;
}

export const CityField = ({ city, hasError, onChange }: Props): ReactElement => {
  const { t } = useTranslation();
  const language = useLanguage();
  const [isOpen, setIsOpen] = useState(false);

  const selectCity = (selectedCity: PrayerCity): void => {
    setIsOpen(false);
    onChange(selectedCity);
  };

  return (
    <Section title={t('onboarding.city')}>
      <RowGroup>
        <Row
          icon="location-outline"
          title={city ? formatCityLabel(city, language) : t('prayer.city.title')}
          onPress={() => setIsOpen(true)}
        />
      </RowGroup>
      <FieldError message={hasError ? t('onboarding.cityRequired') : undefined} />
      <CitySheet
        isOpen={isOpen}
        selectedCityId={city?.id}
        onSelect={selectCity}
        onClose={() => setIsOpen(false)}
      />
    </Section>
  );
};
