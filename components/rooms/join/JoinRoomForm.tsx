import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { NicknameField } from '@/components/ui/NicknameField';
import { Notice } from '@/components/ui/Notice';
import { fonts, spacing, typography } from '@/constants/theme';
import { useJoinRoomForm } from '@/hooks/rooms/useJoinRoomForm';
import { getRoomPath } from '@/lib/routes';

interface Props {
  initialCode: string;
}

export const JoinRoomForm = ({ initialCode }: Props): ReactElement => {
  const { t } = useTranslation();
  const { form, submit, joinedRoomId } = useJoinRoomForm(initialCode);
  const { control } = form;
  const { errors, isSubmitting } = useFormState({ control });

  return (
    <View style={styles.form}>
      <FormTextField
        control={control}
        name="code"
        label={t('rooms.join.code')}
        hint={t('rooms.join.codeHint')}
        autoFocus={initialCode === ''}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="join"
        style={styles.code}
        onSubmitEditing={submit}
      />
      <NicknameField
        control={control}
        label={t('rooms.nickname')}
        hint={t('rooms.join.nicknameHint')}
        returnKeyType="join"
        onSubmitEditing={submit}
      />
      {errors.root?.message ? (
        <Notice isError icon="alert-circle-outline" message={errors.root.message} />
      ) : null}
      <Button label={t('rooms.join.submit')} isLoading={isSubmitting} onPress={submit} />
      {joinedRoomId && <Redirect href={getRoomPath(joinedRoomId)} />}
    </View>
  );
};

const styles = StyleSheet.create({
  form: { gap: spacing.lg },
  code: {
    minHeight: 68,
    fontFamily: fonts.medium,
    fontSize: typography.largeTitle.fontSize,
    letterSpacing: 6,
    textAlign: 'center',
  },
});
