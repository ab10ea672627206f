import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { NicknameField } from '@/components/ui/NicknameField';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { nicknameResolver } from '@/hooks/formResolvers';
import { useProfileStore } from '@/stores/profileStore';

export const NicknameRow = (): ReactElement => {
  const { t } = useTranslation();
  const nickname = useProfileStore((profile) => profile.nickname) ?? '';
  const [isOpen, setIsOpen] = useState(false);
  const { control, handleSubmit } = useForm({ values: { nickname }, resolver: nicknameResolver });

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
        <NicknameField
          control={control}
          label={t('settings.nickname')}
          hint={t('settings.nicknameHint')}
          onSubmitEditing={() => saveNickname()}
        />
        <Button label={t('common.save')} onPress={saveNickname} />
      </Sheet>
    </>
  );
};
