import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { spacing } from '@/constants/theme';
import { useCanUndo, useCounterActions, type Counter } from '@/hooks/counter/useCounter';
import { useRoomSelector } from '@/hooks/sync/useRoomView';
import { OTHER_ZIKIR_KEY } from '@/lib/history/history';
import { getCounterPath } from '@/lib/routes';

interface Props {
  counter: Counter;
}

/** A count that completed the room can be undone until the server has it. */
export const FinishedRoomActions = ({ counter }: Props): ReactElement => {
  const { t } = useTranslation();
  const { undoStep } = useCounterActions(counter);
  const canUndo = useCanUndo(counter.sessionKey);
  const hasUnsentCounts = useRoomSelector(
    counter.roomId,
    (view) => view.room.status === 'completed' && (view.waitingCounts[view.memberId] ?? 0) > 0,
  );

  return (
    <View style={styles.actions}>
      {canUndo && hasUnsentCounts && (
        <IconButton icon="arrow-undo-outline" label={t('counter.undo')} onPress={undoStep} />
      )}
      <Button
        label={t('counter.room.countAlone')}
        onPress={() => router.replace(getCounterPath({ duaId: counter.duaId ?? OTHER_ZIKIR_KEY }))}
        style={styles.button}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  button: { flex: 1 },
});
