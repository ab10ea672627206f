import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { usePathname } from 'expo-router';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { closeAllSheets, useSheetStore } from '@/stores/sheetStore';

interface Props {
  children: ReactNode;
}

/** Draws sheets above `children`, and hides `children` from screen readers while one is open. */
export const SheetHost = ({ children }: Props): ReactElement => {
  const hasOpenSheet = useSheetStore(({ closeCallbacks }) => closeCallbacks.length > 0);
  const pathname = usePathname();

  // A link or a reminder can open another screen, while the sheet's own screen stays mounted.
  useEffect(closeAllSheets, [pathname]);

  return (
    <BottomSheetModalProvider>
      <View
        collapsable={false}
        accessibilityElementsHidden={hasOpenSheet}
        importantForAccessibility={hasOpenSheet ? 'no-hide-descendants' : 'auto'}
        style={styles.screens}
      >
        {children}
      </View>
    </BottomSheetModalProvider>
  );
};

const styles = StyleSheet.create({
  screens: { flex: 1 },
});
