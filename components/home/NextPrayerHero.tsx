import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Countdown } from '@/components/prayer/Countdown';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { fonts, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import type { CityPrayerStatus } from '@/hooks/prayer/usePrayerStatus';
import { useLanguage } from '@/hooks/useLanguage';
import { useOpenTab } from '@/hooks/useOpenTab';
import { getCityName } from '@/lib/cities/prayerCity';
import { formatClockTime } from '@/lib/prayer/zoneTime';

interface Props {
  status: CityPrayerStatus;
}

export const NextPrayerHero = ({ status: { city, next } }: Props): ReactElement => {
  const { t } = useTranslation();
  const openAdhanTab = useOpenTab('adhan');
  const { skyAccentColor } = useTheme();
  const language = useLanguage();

  return (
    <PressableScale
      accessibilityHint={t('home.openTimetable')}
      onPress={openAdhanTab}
      style={styles.hero}
    >
      <Text variant="largeTitle" align="center" style={styles.name}>
        {t(`prayer.names.${next.name}`)}
      </Text>
      <Countdown target={next.instant} />
      <Text variant="bodyStrong" color={skyAccentColor} align="center">
        {formatClockTime(city.timeZone, next.instant)} · {getCityName(city, language)}
      </Text>
    </PressableScale>
  );
};

const styles = StyleSheet.create({
  hero: { paddingVertical: spacing.sm },
  name: { fontFamily: fonts.light },
});
