import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AmountSheet } from '@/components/counter/AmountSheet';
import { ControlButton } from '@/components/counter/ControlButton';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useCanUndo, useCounterActions, type Counter } from '@/hooks/counter/useCounter';

interface Props {
  counter: Counter;
}

export const CounterControls = ({ counter }: Props): ReactElement => {
  const { t } = useTranslation();
  const { addAmount, wouldCompleteRoom, undoStep, resetCount } = useCounterActions(counter);
  const canUndo = useCanUndo(counter.sessionKey);
  const [openSheet, setOpenSheet] = useState<'add' | 'completeRoom' | 'reset' | null>(null);
  const [unconfirmedAmount, setUnconfirmedAmount] = useState(0);
  const closeSheet = (): void => setOpenSheet(null);
  const isInRoom = counter.roomId !== undefined;

  // A completed room is read-only, so a mistyped amount that completes it could not be undone.
  const submitAmount = (amount: number): void => {
    if (!wouldCompleteRoom(amount)) return addAmount(amount);
    setUnconfirmedAmount(amount);
    setOpenSheet('completeRoom');
  };

  return (
    <View style={styles.controls}>
      <ControlButton
        icon="arrow-undo-outline"
        label={t('counter.undo')}
        disabled={!canUndo}
        onPress={undoStep}
      />
      <ControlButton
        icon="add"
        label={t('counter.add.title')}
        onPress={() => setOpenSheet('add')}
      />
      <ControlButton
        icon="refresh-outline"
        label={t('counter.reset.action')}
        onPress={() => setOpenSheet('reset')}
      />
      <AmountSheet
        isOpen={openSheet === 'add'}
        title={t('counter.add.title')}
        label={t('counter.add.label')}
        hint={t('counter.add.hint')}
        submitLabel={t('counter.add.submit')}
        onSubmit={submitAmount}
        onClose={closeSheet}
      />
      <ConfirmSheet
        isOpen={openSheet === 'completeRoom'}
        title={t('common.lastTask.title')}
        message={t('counter.add.completesRoom', { amount: unconfirmedAmount })}
        confirmLabel={t('common.lastTask.confirm')}
        onConfirm={() => addAmount(unconfirmedAmount)}
        onClose={closeSheet}
      />
      <ConfirmSheet
        isOpen={openSheet === 'reset'}
        title={t(isInRoom ? 'counter.reset.roomTitle' : 'counter.reset.title')}
        message={t(isInRoom ? 'counter.reset.roomMessage' : 'counter.reset.message')}
        confirmLabel={t('counter.reset.action')}
        isDestructive={!isInRoom}
        onConfirm={resetCount}
        onClose={closeSheet}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  controls: { flexDirection: 'row' },
});
