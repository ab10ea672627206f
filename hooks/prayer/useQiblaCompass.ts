import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import { useSharedValue, withSpring, type SharedValue } from 'react-native-reanimated';

import { springs } from '@/constants/theme';
import { useServices } from '@/contexts/ServicesContext';
import { updateQiblaReading, type QiblaReading, type QiblaState } from '@/lib/qibla/qiblaReading';
import type { QiblaTarget } from '@/lib/qibla/qiblaTarget';

export interface QiblaCompass {
  state: QiblaState | 'starting' | 'unavailable';
  /** Whole degrees left to turn. Positive is to the right. */
  rotation: number;
  /** Animated outside React, so that a sample renders nothing unless the guidance changes. */
  heading: SharedValue<number>;
}

/** Runs the sensors while the screen is focused. */
export const useQiblaCompass = (target: QiblaTarget): QiblaCompass => {
  const { compass, haptics } = useServices();
  const [isAvailable, setIsAvailable] = useState<boolean | null>(null);
  const [state, setState] = useState<QiblaState | 'starting'>('starting');
  const [rotation, setRotation] = useState(0);
  const heading = useSharedValue(0);

  useEffect(() => {
    // A sensor that cannot be queried gets the same guidance as a missing one.
    compass.isAvailable().then(setIsAvailable, () => setIsAvailable(false));
  }, [compass]);

  useEffect(() => {
    if (state === 'aligned') haptics.playSuccess();
  }, [haptics, state]);

  useFocusEffect(
    useCallback(() => {
      if (!isAvailable) return;
      let previous: QiblaReading | undefined;
      return compass.subscribe((sample) => {
        const reading = updateQiblaReading(target, sample, previous);
        // After a refocus the dial may be whole turns from the first reading, so it must not spring.
        heading.set(previous ? withSpring(reading.heading, springs.gentle) : reading.heading);
        setState(reading.state);
        setRotation(Math.round(reading.rotation));
        previous = reading;
      });
    }, [compass, heading, isAvailable, target]),
  );

  return { state: isAvailable === false ? 'unavailable' : state, rotation, heading };
};
