import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ReminderEditor } from '@/components/prayer/ReminderEditor';
import { ExactAlarmNotice, PermissionBanner } from '@/components/prayer/ReminderNotices';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/RowGroup';
import type { CityPrayerStatus } from '@/hooks/prayer/usePrayerStatus';
import type { ReminderControls } from '@/hooks/prayer/useReminders';
import { calculatePrayerTimes } from '@/lib/prayer/prayerTimes';
import { replaceReminder } from '@/lib/reminders/prayerReminders';

interface Props {
  status: CityPrayerStatus;
  controls: ReminderControls;
  onSaved(): void;
}

export const RemindersForm = ({
  status: { city, method, today },
  controls,
  onSaved,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const [draft, setDraft] = useState(controls.reminders);
  const times = calculatePrayerTimes(city, method, today);

  return (
    <>
      {controls.isPermissionMissing && <PermissionBanner />}
      <RowGroup>
        {draft.map((reminder) => (
          <ReminderEditor
            key={reminder.prayer}
            reminder={reminder}
            prayerInstant={times[reminder.prayer]}
            timeZone={city.timeZone}
            onChange={(changed) => setDraft((current) => replaceReminder(current, changed))}
          />
        ))}
      </RowGroup>
      <Button
        label={t('common.save')}
        onPress={() => void controls.saveReminders(draft).then(onSaved)}
      />
      <ExactAlarmNotice isPermanent />
    </>
  );
};
