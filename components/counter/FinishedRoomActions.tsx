import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useCanUndo, useCounterActions, type Counter } from '@/hooks/counter/useCounter';
import { useRoomSelector } from '@/hooks/sync/useRoomView';
import { OTHER_ZIKIR_KEY } from '@/lib/history/history';
import { getCounterPath } from '@/lib/routes';
import type { RoomView } from '@/lib/sync/roomView';

const isCompletionUnsent = (view: RoomView): boolean =>
  view.room.status === 'completed' && view.hasUnsentCount;

interface Props {
  counter: Counter;
}

/** Replaces the controls once the room is completed or closed. */
export const FinishedRoomActions = ({ counter }: Props): ReactElement => {
  const { t } = useTranslation();
  const { undoStep } = useCounterActions(counter);
  const hasStep = useCanUndo(counter.sessionKey);
  const isReversible = useRoomSelector(counter.roomId, isCompletionUnsent);
  const personalPath = getCounterPath({ duaId: counter.duaId ?? OTHER_ZIKIR_KEY });

  return (
    <>
      <Button label={t('counter.room.countAlone')} onPress={() => router.replace(personalPath)} />
      {hasStep && isReversible && (
        <Button
          isCompact
          variant="plain"
          icon="arrow-undo-outline"
          label={t('counter.undo')}
          onPress={undoStep}
        />
      )}
    </>
  );
};
