import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CompassDial } from '@/components/prayer/CompassDial';
import { QiblaGuidance } from '@/components/prayer/QiblaGuidance';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useQiblaCompass } from '@/hooks/prayer/useQiblaCompass';
import type { PrayerCity } from '@/lib/cities/prayerCity';
import { calculateQiblaTarget, isNearKaaba } from '@/lib/qibla/qiblaTarget';

interface Props {
  city: PrayerCity;
}

export const QiblaFinder = ({ city }: Props): ReactElement => {
  const { t } = useTranslation();
  const target = useMemo(() => calculateQiblaTarget(city, new Date()), [city]);
  const compass = useQiblaCompass(target);
  const bearingText = t('prayer.qibla.bearing', { bearing: target.bearing });
  const isNotice = compass.state === 'uncalibrated' || compass.state === 'unavailable';

  return (
    <View style={styles.finder}>
      {isNearKaaba(city) && (
        <Notice icon="information-circle-outline" message={t('prayer.qibla.nearKaaba')} />
      )}
      {compass.state !== 'unavailable' && (
        <CompassDial bearing={target.bearing} compass={compass} />
      )}
      <View style={[styles.readout, compass.state === 'uncalibrated' && styles.guidanceFirst]}>
        <View>
          <Text variant="display" align="center">
            {bearingText}
          </Text>
          <Text variant="subhead" align="center">
            {t('prayer.qibla.fromNorth')}
          </Text>
        </View>
        <View style={[styles.guidance, !isNotice && styles.centered]}>
          <QiblaGuidance bearingText={bearingText} compass={compass} />
        </View>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  finder: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg },
  readout: { gap: spacing.lg },
  // On a short phone only the first of the two is in view.
  guidanceFirst: { flexDirection: 'column-reverse' },
  // As high as the calibration notice, so that the dial does not jump when it appears.
  guidance: { minHeight: 88 },
  centered: { alignItems: 'center' },
});
