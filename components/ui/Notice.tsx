import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';

interface Props {
  icon: IconName;
  message: string;
  isError?: boolean;
  /** An action under the message. */
  children?: ReactNode;
}

/** An inline strip for a note, a state or an error. */
export const Notice = ({ icon, message, isError = false, children }: Props): ReactElement => {
  const { colors } = useTheme();
  useAnnouncement(isError ? message : undefined);

  return (
    <View
      role={isError ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: colors.surfaceMuted }]}
    >
      <View style={styles.line}>
        <Icon name={icon} size={20} color={isError ? 'danger' : 'accentText'} />
        <Text variant="subhead" color={isError ? 'danger' : 'text'} style={styles.message}>
          {message}
        </Text>
      </View>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  notice: { gap: spacing.md, padding: spacing.md, borderRadius: radii.control },
  line: { flexDirection: 'row', gap: spacing.sm },
  message: { flex: 1 },
});
