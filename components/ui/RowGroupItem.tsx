import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

interface Props {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row's part of a RowGroup's card, for virtualised lists. */
export const RowGroupItem = ({ isFirst, isLast, children }: Props): ReactElement => {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.item,
        { backgroundColor: colors.surface, borderColor: colors.separator },
        isFirst && styles.first,
        isLast && styles.last,
      ]}
    >
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  item: { borderWidth: 1, borderTopWidth: 0, overflow: 'hidden' },
  first: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
});
