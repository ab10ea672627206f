import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceSettingRow } from '@/components/settings/ChoiceSettingRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { LANGUAGES } from '@/lib/i18n/language';
import { APPEARANCES, useProfileStore } from '@/stores/profileStore';

export const PreferenceRows = (): ReactElement => {
  const { t } = useTranslation();
  const profile = useProfileStore();

  return (
    <RowGroup>
      <ChoiceSettingRow
        icon="language-outline"
        title={t('settings.language')}
        options={[null, ...LANGUAGES]}
        value={profile.language}
        getLabel={(language) => t(`settings.languages.${language ?? 'device'}`)}
        onChange={(language) => useProfileStore.setState({ language })}
      />
      <ChoiceSettingRow
        icon="contrast-outline"
        title={t('settings.appearance')}
        options={APPEARANCES}
        value={profile.appearance}
        getLabel={(appearance) => t(`settings.appearances.${appearance}`)}
        onChange={(appearance) => useProfileStore.setState({ appearance })}
      />
    </RowGroup>
  );
};
