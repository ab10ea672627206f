import { joiResolver } from '@hookform/resolvers/joi';
import Joi from 'joi';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { nicknameSchema } from '@/lib/rooms/fieldSchemas';
import { useProfileStore } from '@/stores/profileStore';

const resolver = joiResolver(Joi.object<{ nickname: string }>({ nickname: nicknameSchema }));

export const NicknameRow = (): ReactElement => {
  const { t } = useTranslation();
  const nickname = useProfileStore((profile) => profile.nickname) ?? '';
  const [isOpen, setIsOpen] = useState(false);
  const { control, handleSubmit } = useForm({ values: { nickname }, resolver });

  const saveNickname = handleSubmit((values) => {
    useProfileStore.setState(values);
    setIsOpen(false);
  });

  return (
    <>
      <Row
        icon="person-outline"
        title={t('settings.nickname')}
        subtitle={nickname}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title={t('settings.nickname')} onClose={() => setIsOpen(false)}>
        <FormTextField
          control={control}
          name="nickname"
          label={t('settings.nickname')}
          hint={t('settings.nicknameHint')}
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="done"
          onSubmitEditing={() => saveNickname()}
        />
        <Button label={t('common.save')} onPress={saveNickname} />
      </Sheet>
    </>
  );
};
