import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ProgressRing } from '@/components/brand/ProgressRing';
import { SHARE_RING_SIZE, ShareRow } from '@/components/rooms/shares/ShareRow';
import { Icon } from '@/components/ui/Icon';
import type { Room, ZikirShare } from '@/lib/api/types';
import { getCounterPath } from '@/lib/routes';

interface Props {
  room: Room;
  share: ZikirShare;
}

export const ZikirShareRow = ({ room, share: { count, share } }: Props): ReactElement => {
  const { t } = useTranslation();
  return (
    <ShareRow
      room={room}
      title={t('rooms.shares.count', { doneCount: count, share })}
      path={getCounterPath({ roomId: room.id })}
      ring={
        <ProgressRing size={SHARE_RING_SIZE} fraction={count / share}>
          <Icon name="ellipse" size={10} color="accent" />
        </ProgressRing>
      }
    />
  );
};
