import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { runOnEachForeground } from '@/hooks/runOnEachForeground';
import { showToast } from '@/hooks/showToast';
import { useSyncState } from '@/hooks/sync/useSyncState';
import { useLanguage } from '@/hooks/useLanguage';
import type { Room } from '@/lib/api/types';
import { getDuaReminderGroup, planDuaReminders } from '@/lib/duaReminders/duaReminders';
import { i18n } from '@/lib/i18n/i18n';
import type { Services } from '@/lib/services';
import type { SyncState } from '@/lib/sync/syncStore';

const showFailure = (): void => showToast(i18n.t('rooms.reminder.failed'), 'error');

const scheduleReminders = ({ roomSync, notifications }: Services): Promise<void> => {
  const views = Object.values(roomSync.store.getState().roomViews);
  return notifications.replaceGroup(getDuaReminderGroup(), planDuaReminders(views));
};

/** Null until the stored rooms have loaded: an empty plan would cancel their reminders. */
const serializePlan = ({ loadStatus, roomViews }: SyncState): string | null =>
  loadStatus === 'loaded' ? JSON.stringify(planDuaReminders(Object.values(roomViews))) : null;

/** Keeps the dua-date reminders in step with the rooms. Call it once, at the root. */
export const useDuaReminders = (): void => {
  const services = useServices();
  const language = useLanguage();
  // Compared as text, so that a count that leaves the share open schedules nothing.
  const serializedPlan = useSyncState(serializePlan);

  useEffect(() => {
    if (serializedPlan === null) return;
    // The permission or the time zone may have changed in the system's settings.
    return runOnEachForeground(() => void scheduleReminders(services).catch(showFailure));
  }, [services, serializedPlan, language]);
};

const enableReminders = (services: Services): Promise<void> =>
  services.notifications
    .requestPermission(getDuaReminderGroup())
    .then(() => scheduleReminders(services))
    .catch(showFailure);

/** Returns a function that asks for notification permission if `room` has a dua date. */
export const useDuaReminderPermission = (): ((room: Room) => void) => {
  const services = useServices();
  return (room) => {
    if (room.duaDate !== null && room.status === 'open') void enableReminders(services);
  };
};

const hasUpcomingReminder = ({ roomViews }: SyncState): boolean =>
  planDuaReminders(Object.values(roomViews)).some(({ triggerAt }) => triggerAt > Date.now());

/**
 * For a dua date that was set after the user joined: a function that asks for the permission, or
 * null if no reminder is upcoming or the user has already answered.
 */
export const useDuaReminderOffer = (): (() => void) | null => {
  const services = useServices();
  const isUpcoming = useSyncState(hasUpcomingReminder);
  const [canAsk, setCanAsk] = useState(false);

  const readPermission = useCallback(() => {
    services.notifications
      .getPermission()
      .then((permission) => setCanAsk(permission === 'undetermined'), showFailure);
  }, [services]);

  useFocusEffect(
    useCallback(
      () => (isUpcoming ? runOnEachForeground(readPermission) : undefined),
      [isUpcoming, readPermission],
    ),
  );

  return isUpcoming && canAsk ? () => void enableReminders(services).then(readPermission) : null;
};
