import type { ReactElement } from 'react';

import { BeadRing } from '@/components/brand/BeadRing';
import { ProgressRing } from '@/components/brand/ProgressRing';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/useLanguage';
import type { RoomView } from '@/lib/sync/roomView';

const LARGE_RING_SIZE = 88;

interface Props {
  view: RoomView;
  size: number;
  /** Replaces the percentage in the centre. */
  text?: string;
}

/** A room's progress: a bead for each part of a hatim, and a continuous ring for larger targets. */
export const RoomRing = ({ view: { room, tasks, progress }, size, text }: Props): ReactElement => {
  const { formatPercent } = useFormatters();
  const label = (
    <Text variant={size >= LARGE_RING_SIZE ? 'title' : 'footnoteStrong'} maxFontSizeMultiplier={1}>
      {text ?? formatPercent(progress.percent)}
    </Text>
  );

  return room.type === 'hatim' ? (
    <BeadRing size={size} beads={tasks.map((task) => task.state)}>
      {label}
    </BeadRing>
  ) : (
    <ProgressRing size={size} fraction={progress.doneCount / progress.target}>
      {label}
    </ProgressRing>
  );
};
