import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { Notice } from '@/components/ui/Notice';
import type { QiblaCompass } from '@/hooks/prayer/useQiblaCompass';
import { useAnnouncement } from '@/hooks/useAnnouncement';

interface Props {
  bearingText: string;
  compass: QiblaCompass;
}

export const QiblaGuidance = ({ bearingText, compass }: Props): ReactElement => {
  const { t } = useTranslation();
  const { state, rotation } = compass;
  const degrees = Math.abs(rotation);
  // The degrees that remain change too often to be spoken.
  const isAnnounced = state === 'aligned' || state === 'tilted' || state === 'uncalibrated';
  useAnnouncement(isAnnounced ? t(`prayer.qibla.${state}`) : undefined);

  switch (state) {
    case 'starting':
      return <Chip icon="compass-outline" label={t('prayer.qibla.starting')} />;
    case 'tilted':
      return <Chip icon="phone-portrait-outline" label={t('prayer.qibla.tilted')} />;
    case 'aligned':
      return <Chip isSelected icon="checkmark-circle" label={t('prayer.qibla.aligned')} />;
    case 'turning':
      return rotation > 0 ? (
        <Chip icon="arrow-redo-outline" label={t('prayer.qibla.turnRight', { degrees })} />
      ) : (
        <Chip icon="arrow-undo-outline" label={t('prayer.qibla.turnLeft', { degrees })} />
      );
    case 'uncalibrated':
      return <Notice icon="infinite-outline" message={t('prayer.qibla.uncalibrated')} />;
    case 'unavailable':
      return (
        <Notice
          icon="compass-outline"
          message={t('prayer.qibla.noMagnetometer', { bearing: bearingText })}
        />
      );
  }
};
