import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ArabicText } from '@/components/ui/ArabicText';
import { Overline } from '@/components/ui/Overline';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

interface Props {
  title: string;
  arabic?: string;
  error?: string;
  onPress(): void;
}

/** Shows the chosen dua in the shape of a form field, and opens the picker. */
export const DuaField = ({ title, arabic, error, onPress }: Props): ReactElement => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const label = t('rooms.create.dua');
  const borderColor = error ? colors.danger : colors.track;

  return (
    <View style={styles.field}>
      <Overline aria-hidden style={styles.caption}>
        {label}
      </Overline>
      <View style={[styles.box, { backgroundColor: colors.surface, borderColor }]}>
        <Row title={title} aria-label={`${label}: ${title}`} onPress={onPress} />
        {arabic ? (
          <ArabicText size={22} align="center" numberOfLines={2} style={styles.arabic}>
            {arabic}
          </ArabicText>
        ) : null}
      </View>
      {error ? (
        <Text role="alert" variant="subhead" color="danger" style={styles.caption}>
          {error}
        </Text>
      ) : null}
    </View>
  );
};

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  caption: { paddingHorizontal: spacing.xs },
  box: { borderWidth: 1, borderRadius: radii.control, overflow: 'hidden' },
  arabic: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
});
