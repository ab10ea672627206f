import type { ReactElement } from 'react';

import { Chip } from '@/components/ui/Chip';
import { useDuaDateLabel } from '@/hooks/rooms/useDuaDateLabel';
import type { Room } from '@/lib/api/types';

interface Props {
  room: Room;
}

export const DuaDateChip = ({ room }: Props): ReactElement | null => {
  const label = useDuaDateLabel(room);
  return label === null ? null : <Chip icon="calendar-outline" label={label} />;
};
