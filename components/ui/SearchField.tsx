import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { InputBox } from '@/components/ui/InputBox';

const MAX_QUERY_LENGTH = 100;

interface Props {
  label: string;
  value: string;
  onChangeText(value: string): void;
  autoFocus?: boolean;
}

export const SearchField = ({ label, ...inputProps }: Props): ReactElement => {
  const { t } = useTranslation();
  return (
    <InputBox
      role="searchbox"
      aria-label={label}
      placeholder={label}
      autoCorrect={false}
      autoCapitalize="none"
      returnKeyType="search"
      maxLength={MAX_QUERY_LENGTH}
      leading={<Icon name="search" size={20} color="textSecondary" />}
      trailing={
        inputProps.value !== '' && (
          <IconButton
            isPlain
            icon="close-circle"
            color="textSecondary"
            label={t('common.clearSearch')}
            onPress={() => inputProps.onChangeText('')}
          />
        )
      }
      {...inputProps}
    />
  );
};
