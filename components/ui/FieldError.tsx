import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';

interface Props {
  message: string | undefined;
}

/** The error under a field. Renders nothing without a message. */
export const FieldError = ({ message }: Props): ReactElement | null => {
  useAnnouncement(message);
  if (!message) return null;

  return (
    <Text role="alert" variant="subhead" color="danger" style={styles.message}>
      {message}
    </Text>
  );
};

const styles = StyleSheet.create({
  message: { paddingHorizontal: spacing.xs },
});
