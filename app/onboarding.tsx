import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Sky } from '@/components/brand/Sky';
import { Wordmark } from '@/components/brand/Wordmark';
import { KEYBOARD_CLEARANCE } from '@/components/navigation/ScreenScrollView';
import { OnboardingForm } from '@/components/onboarding/OnboardingForm';
import { PrivacySummary } from '@/components/onboarding/PrivacySummary';
import { SCREEN_INSET, spacing } from '@/constants/theme';

const OnboardingScreen = (): ReactElement => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <Sky name="brand" />
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ ...styles.content, paddingBottom: insets.bottom + spacing.lg }}
      >
        <Wordmark tagline={t('onboarding.tagline')} />
        <PrivacySummary />
        <OnboardingForm />
      </KeyboardAwareScrollView>
    </View>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.lg, padding: SCREEN_INSET },
});

export default OnboardingScreen;
