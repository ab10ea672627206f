import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PickerFrame } from '@/components/rooms/PickerFrame';
import { ArabicText } from '@/components/ui/ArabicText';
import { Row } from '@/components/ui/Row';
import { spacing } from '@/constants/theme';

interface Props {
  title: string;
  arabic?: string;
  error?: string;
  onPress(): void;
}

/** Shows the chosen dua in the shape of a form field, and opens the picker. */
export const DuaField = ({ title, arabic, error, onPress }: Props): ReactElement => {
  const { t } = useTranslation();
  const label = t('rooms.create.dua');

  return (
    <PickerFrame label={label} error={error}>
      <Row title={title} aria-label={`${label}: ${title}`} onPress={onPress} />
      {arabic ? (
        <ArabicText size={22} align="center" numberOfLines={2} style={styles.arabic}>
          {arabic}
        </ArabicText>
      ) : null}
    </PickerFrame>
  );
};

const styles = StyleSheet.create({
  arabic: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
});
