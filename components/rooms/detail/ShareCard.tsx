import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { CurrentTask } from '@/components/rooms/detail/CurrentTask';
import { NoTask } from '@/components/rooms/detail/NoTask';
import { Card } from '@/components/ui/Card';
import { spacing } from '@/constants/theme';
import { getIndexesInState, getTaskType } from '@/lib/roomStatus/roomTasks';
import type { RoomView } from '@/lib/sync/roomView';

/**
 * The height of the tallest state at a font scale of 1. Every state gets it, so that taking a task
 * does not move the board under the user's finger.
 */
const CARD_HEIGHTS = { hatim: 136, cevsen: 118 };

interface Props {
  view: RoomView;
  onComplete(index: number): void;
  onOpenMember(memberId: string): void;
}

export const ShareCard = ({ view, onComplete, onOpenMember }: Props): ReactElement => {
  const { fontScale } = useWindowDimensions();
  const [currentIndex, ...laterIndexes] = getIndexesInState(view.myTasks, 'assigned');
  const minHeight = CARD_HEIGHTS[getTaskType(view.room)] * Math.max(fontScale, 1);

  return (
    <Card isHighlighted style={[styles.card, { minHeight }]}>
      {currentIndex === undefined ? (
        <NoTask view={view} />
      ) : (
        <CurrentTask
          view={view}
          index={currentIndex}
          laterCount={laterIndexes.length}
          onComplete={onComplete}
          onShowAll={() => onOpenMember(view.memberId)}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { justifyContent: 'center', paddingVertical: spacing.md },
});
