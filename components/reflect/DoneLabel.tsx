import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';

export const DoneLabel = (): ReactElement => {
  const { t } = useTranslation();
  return (
    <View style={styles.label}>
      <Icon name="checkmark-circle" size={18} color="success" />
      <Text variant="subheadStrong" color="success">
        {t('reflect.act.done')}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  label: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
