import { BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import {
  createContext,
  useEffect,
  useEffectEvent,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { BackHandler, Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  SheetBackdrop,
  SheetBackground,
  SheetHandle,
  SheetHeader,
} from '@/components/ui/SheetParts';
import { SCREEN_INSET, spacing } from '@/constants/theme';
import { registerOpenSheet } from '@/stores/sheetStore';

const MAX_HEIGHT_FRACTION = 0.85;

export const IsInSheetContext = createContext(false);

interface Props {
  isOpen: boolean;
  /** Called when the user dismisses the sheet; the owner then sets `isOpen` to false. */
  onClose(): void;
  title: string;
  /** The sheet takes its full height and `children` bring their own BottomSheetFlatList. */
  hasList?: boolean;
  children: ReactNode;
}

export const Sheet = ({
  isOpen,
  onClose,
  title,
  hasList = false,
  children,
}: Props): ReactElement => {
  const modalRef = useRef<BottomSheetModal>(null);
  const isPresentedRef = useRef(false);
  const insets = useSafeAreaInsets();
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_FRACTION;

  useEffect(() => {
    if (!isOpen) return;
    const modal = modalRef.current;
    Keyboard.dismiss();
    isPresentedRef.current = true;
    modal?.present();
    return () => {
      if (!isPresentedRef.current) return;
      isPresentedRef.current = false;
      Keyboard.dismiss();
      modal?.dismiss();
    };
  }, [isOpen]);

  const close = useEffectEvent(onClose);

  useEffect(() => {
    if (!isOpen) return;
    const unregister = registerOpenSheet(() => close());
    const backSubscription = BackHandler.addEventListener('hardwareBackPress', () => {
      close();
      return true;
    });
    return () => {
      unregister();
      backSubscription.remove();
    };
  }, [isOpen]);

  // A dismissal that the owner asked for must not call `onClose`: another sheet may be open by now.
  const handleDismiss = (): void => {
    if (!isPresentedRef.current) return;
    isPresentedRef.current = false;
    onClose();
  };

  const header = <SheetHeader title={title} onClose={onClose} />;
  const dialogProps = {
    role: 'dialog',
    'aria-modal': true,
    'aria-label': title,
    onAccessibilityEscape: onClose,
  } as const;

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      stackBehavior="push"
      topInset={insets.top}
      enableDynamicSizing={!hasList}
      snapPoints={hasList ? [maxHeight] : undefined}
      maxDynamicContentSize={maxHeight}
      keyboardBehavior="interactive"
      keyboardBlurBehavior="restore"
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onDismiss={handleDismiss}
    >
      <IsInSheetContext value>
        {hasList ? (
          <View {...dialogProps} style={[styles.content, styles.list]}>
            {header}
            {children}
          </View>
        ) : (
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <View
              {...dialogProps}
              style={[styles.content, { paddingBottom: insets.bottom + spacing.xl }]}
            >
              {header}
              {children}
            </View>
          </BottomSheetScrollView>
        )}
      </IsInSheetContext>
    </BottomSheetModal>
  );
};

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: SCREEN_INSET },
  list: { flex: 1 },
});
