import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Countdown } from '@/components/prayer/Countdown';
import { Chip } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/contexts/ThemeContext';
import type { PrayerEvent } from '@/lib/prayer/prayerStatus';

interface Props {
  cityName: string;
  next: PrayerEvent;
  onChangeCity(): void;
}

export const PrayerHero = ({ cityName, next, onChangeCity }: Props): ReactElement => {
  const { t } = useTranslation();
  const { skyAccentColor } = useTheme();
  return (
    <View style={styles.hero}>
      <Chip
        icon="location-outline"
        trailingIcon="chevron-down"
        label={cityName}
        accessibilityLabel={t('prayer.city.change', { city: cityName })}
        onPress={onChangeCity}
      />
      <Countdown target={next.instant} />
      <Text variant="bodyStrong" color={skyAccentColor} align="center">
        {t('prayer.until', { name: t(`prayer.names.${next.name}`) })}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  hero: { alignItems: 'center' },
});
