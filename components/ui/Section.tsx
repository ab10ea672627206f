import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionHeader } from '@/components/ui/SectionHeader';
import { spacing } from '@/constants/theme';

interface Props extends ComponentProps<typeof SectionHeader> {
  children: ReactNode;
}

export const Section = ({ children, ...headerProps }: Props): ReactElement => (
  <View>
    <SectionHeader {...headerProps} />
    <View style={styles.content}>{children}</View>
  </View>
);

const styles = StyleSheet.create({
  content: { gap: spacing.md },
});
