import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '@/constants/theme';

const MIN_ITEM_WIDTH = 120;

interface Props {
  children: ReactNode;
}

/** Lays buttons or tiles side by side at equal widths, and stacks them at large text sizes. */
export const ButtonRow = ({ children }: Props): ReactElement => {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        (child) =>
          child && (
            <View style={[styles.item, { flexBasis: MIN_ITEM_WIDTH * fontScale }]}>{child}</View>
          ),
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  item: { flexGrow: 1 },
});
