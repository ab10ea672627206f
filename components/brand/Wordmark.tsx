import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BeadRing, createBeads } from '@/components/brand/BeadRing';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';

const LOGO_BEADS = createBeads(14, 11);

interface Props {
  tagline: string;
}

export const Wordmark = ({ tagline }: Props): ReactElement => {
  const { t } = useTranslation();
  return (
    <View style={styles.wordmark}>
      <BeadRing size={88} beads={LOGO_BEADS} />
      <Text role="heading" variant="display" style={styles.name}>
        {t('common.appName')}
      </Text>
      <Text variant="subhead" align="center">
        {tagline}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  wordmark: { alignItems: 'center', paddingVertical: spacing.md },
  name: { fontSize: 48, lineHeight: 58, marginTop: spacing.md },
});
