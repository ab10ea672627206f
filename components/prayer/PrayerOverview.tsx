import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CalendarRows } from '@/components/prayer/CalendarRows';
import { DayTimetable } from '@/components/prayer/DayTimetable';
import { PrayerHero } from '@/components/prayer/PrayerHero';
import { ExactAlarmNotice, PermissionBanner } from '@/components/prayer/ReminderNotices';
import { RemindersForm } from '@/components/prayer/RemindersForm';
import { ShortcutTile } from '@/components/prayer/ShortcutTile';
import { Sheet } from '@/components/ui/Sheet';
import { spacing } from '@/constants/theme';
import type { CityPrayerStatus } from '@/hooks/prayer/usePrayerStatus';
import { useReminders } from '@/hooks/prayer/useReminders';
import { useLanguage } from '@/hooks/useLanguage';
import { getCityName } from '@/lib/cities/prayerCity';
import { calculateQiblaBearing } from '@/lib/qibla/qiblaTarget';

interface Props {
  status: CityPrayerStatus;
  onChangeCity(): void;
  onChangeMethod(): void;
}

export const PrayerOverview = ({ status, onChangeCity, onChangeMethod }: Props): ReactElement => {
  const { t } = useTranslation();
  const cityName = getCityName(status.city, useLanguage());
  const controls = useReminders();
  const { enabledCount, isPermissionMissing } = controls;
  const [isFormOpen, setIsFormOpen] = useState(false);
  const closeForm = (): void => setIsFormOpen(false);

  return (
    <>
      <PrayerHero cityName={cityName} next={status.next} onChangeCity={onChangeCity} />
      {enabledCount > 0 && isPermissionMissing && <PermissionBanner />}
      <DayTimetable status={status} controls={controls} />
      {enabledCount > 0 && !isPermissionMissing && <ExactAlarmNotice />}
      <View style={styles.tiles}>
        <ShortcutTile
          icon="compass-outline"
          title={t('prayer.qibla.title')}
          value={t('prayer.qibla.bearing', { bearing: calculateQiblaBearing(status.city) })}
          onPress={() => router.push('/adhan/qibla')}
        />
        <ShortcutTile
          icon="alarm-outline"
          title={t('prayer.reminders.title')}
          value={
            enabledCount > 0
              ? t('prayer.reminders.enabledCount', { enabledCount })
              : t('prayer.reminders.allOff')
          }
          onPress={() => setIsFormOpen(true)}
        />
      </View>
      <CalendarRows status={status} onChangeMethod={onChangeMethod} />
      <Sheet isOpen={isFormOpen} onClose={closeForm} title={t('prayer.reminders.title')}>
        <RemindersForm status={status} controls={controls} onSaved={closeForm} />
      </Sheet>
    </>
  );
};

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
});
