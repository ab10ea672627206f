import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { useFormatters } from '@/hooks/useLanguage';
import { useToday } from '@/hooks/useToday';
import { parseDateKey } from '@/lib/dates/dateKey';
import { getRoomPath } from '@/lib/routes';
import type { RoomView } from '@/lib/sync/roomView';

interface Props {
  view: RoomView;
}

export const FinishedRoomRow = ({ view: { room, progress } }: Props): ReactElement => {
  const { t } = useTranslation();
  const { formatDate, formatPercent } = useFormatters();
  const updatedAt = new Date(room.updatedAt);
  const isCurrentYear = parseDateKey(useToday()).getFullYear() === updatedAt.getFullYear();
  const date = formatDate(updatedAt, isCurrentYear ? 'dayMonth' : 'dayMonthYear');
  const isCompleted = room.status === 'completed';

  return (
    <Row
      isStrong
      title={room.title}
      subtitle={
        isCompleted
          ? t('rooms.list.completed', { date })
          : `${t('rooms.list.closed', { date })} · ${formatPercent(progress.percent)}`
      }
      leading={
        <Icon
          name={isCompleted ? 'checkmark-circle' : 'remove-circle-outline'}
          size={30}
          color={isCompleted ? 'success' : 'textSecondary'}
        />
      }
      onPress={() => router.push(getRoomPath(room.id))}
    />
  );
};
