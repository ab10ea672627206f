import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

export const SheetBackdrop = (props: BottomSheetBackdropProps): ReactElement => {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.55}
      accessibilityLabel={t('common.cancel')}
      accessibilityHint=""
    />
  );
};

export const SheetBackground = ({ style }: BottomSheetBackgroundProps): ReactElement => {
  const { colors } = useTheme();
  const colorStyle = { backgroundColor: colors.background, borderColor: colors.separator };
  return <View style={[style, styles.background, colorStyle]} />;
};

export const SheetHandle = (): ReactElement => {
  const { colors } = useTheme();
  return (
    <View style={styles.handle}>
      <View style={[styles.grabber, { backgroundColor: colors.track }]} />
    </View>
  );
};

interface SheetHeaderProps {
  title: string;
  onClose(): void;
}

export const SheetHeader = ({ title, onClose }: SheetHeaderProps): ReactElement => {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <Text role="heading" variant="title" style={styles.title}>
        {title}
      </Text>
      <IconButton icon="close" label={t('common.close')} onPress={onClose} />
    </View>
  );
};

const styles = StyleSheet.create({
  background: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    pointerEvents: 'none',
  },
  handle: { alignItems: 'center', paddingVertical: spacing.sm },
  grabber: { width: 40, height: 5, borderRadius: radii.full },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
