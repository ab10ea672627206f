import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { RowGroup } from '@/components/ui/RowGroup';
import type { RoomType } from '@/lib/api/types';

const OPTIONS = [
  { type: 'hatim', icon: 'book-outline' },
  { type: 'cevsen', icon: 'shield-outline' },
  { type: 'zikir', icon: 'finger-print-outline' },
] as const;

interface Props {
  value: RoomType;
  onChange(value: RoomType): void;
}

export const RoomTypeField = ({ value, onChange }: Props): ReactElement => {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('rooms.create.type')}>
      <RowGroup>
        {OPTIONS.map(({ type, icon }) => (
          <ChoiceRow
            key={type}
            isStrong
            icon={icon}
            title={t(`rooms.types.${type}`)}
            subtitle={t(`rooms.create.typeHints.${type}`)}
            isSelected={type === value}
            onPress={() => onChange(type)}
          />
        ))}
      </RowGroup>
    </View>
  );
};
