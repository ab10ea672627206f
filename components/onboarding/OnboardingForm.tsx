import { joiResolver } from '@hookform/resolvers/joi';
import Joi from 'joi';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CityField } from '@/components/onboarding/CityField';
import { MethodChoice } from '@/components/prayer/MethodChoice';
import { Button } from '@/components/ui/Button';
import { NicknameField } from '@/components/ui/NicknameField';
import { Section } from '@/components/ui/Section';
import type { PrayerCity } from '@/lib/cities/prayerCity';
import type { PrayerMethod } from '@/lib/prayer/types';
import { nicknameSchema } from '@/lib/rooms/fieldSchemas';
import { usePrayerSettingsStore } from '@/stores/prayerSettingsStore';
import { useProfileStore } from '@/stores/profileStore';

interface Values {
  nickname: string;
  city: PrayerCity;
  method: PrayerMethod;
}

const resolver = joiResolver(
  Joi.object<Values>({ nickname: nicknameSchema, city: Joi.required(), method: Joi.required() }),
);

const saveProfile = ({ nickname, city, method }: Values): void => {
  usePrayerSettingsStore.setState({ city, method });
  // Last, because a stored nickname ends onboarding.
  useProfileStore.setState({ nickname });
};

export const OnboardingForm = (): ReactElement => {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm<Values>({
    defaultValues: { nickname: '', method: usePrayerSettingsStore.getState().method },
    resolver,
  });
  const { field: city, fieldState: cityState } = useController({ control, name: 'city' });
  const { field: method } = useController({ control, name: 'method' });

  return (
    <>
      <NicknameField
        control={control}
        label={t('onboarding.nickname')}
        placeholder={t('onboarding.nicknamePlaceholder')}
      />
      <CityField city={city.value} hasError={cityState.invalid} onChange={city.onChange} />
      {city.value && (
        <Section title={t('prayer.method.title')}>
          <MethodChoice city={city.value} method={method.value} onChange={method.onChange} />
        </Section>
      )}
      <Button
        label={t('onboarding.begin')}
        onPress={handleSubmit(saveProfile)}
        style={styles.submit}
      />
    </>
  );
};

const styles = StyleSheet.create({
  submit: { marginTop: 'auto' },
});
