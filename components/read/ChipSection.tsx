import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionHeader } from '@/components/ui/SectionHeader';
import { spacing } from '@/constants/theme';

interface Props {
  title: string;
  children: ReactNode;
}

export const ChipSection = ({ title, children }: Props): ReactElement => (
  <View>
    <SectionHeader title={title} />
    <View style={styles.chips}>{children}</View>
  </View>
);

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
