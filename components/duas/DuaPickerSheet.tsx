import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ListRenderItemInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { NoDuaResults } from '@/components/duas/NoDuaResults';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { RowGroupItem } from '@/components/ui/RowGroupItem';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import { spacing } from '@/constants/theme';
import { useLanguage } from '@/hooks/useLanguage';
import type { Dua } from '@/lib/content/types';
import { searchDuas } from '@/lib/duas/searchDuas';

interface ListProps {
  duas: Dua[];
  selectedDua: Dua | undefined;
  /** The first option, which selects no dua. */
  noDuaLabel: string;
  onSelect(dua: Dua | undefined): void;
}

const DuaOptions = ({ duas, selectedDua, noDuaLabel, onSelect }: ListProps): ReactElement => {
  const { t } = useTranslation();
  const language = useLanguage();
  const insets = useSafeAreaInsets();
  const [query, setQuery] = useState('');
  const options = query.trim() === '' ? [undefined, ...duas] : searchDuas(duas, query, language);

  const renderOption = ({ item, index }: ListRenderItemInfo<Dua | undefined>): ReactElement => (
    <RowGroupItem isFirst={index === 0} isLast={index === options.length - 1}>
      <ChoiceRow
        title={item?.title[language] ?? noDuaLabel}
        subtitle={item && t(`duas.categories.${item.category}`)}
        isSelected={item?.id === selectedDua?.id}
        onPress={() => onSelect(item)}
      />
    </RowGroupItem>
  );

  return (
    <>
      <SearchField label={t('duas.search')} value={query} onChangeText={setQuery} />
      <BottomSheetFlatList
        data={options}
        keyExtractor={(option: Dua | undefined) => option?.id ?? 'none'}
        renderItem={renderOption}
        ListEmptyComponent={NoDuaResults}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: insets.bottom + spacing.xl }}
      />
    </>
  );
};

interface Props extends ListProps {
  isOpen: boolean;
  title: string;
  onClose(): void;
}

export const DuaPickerSheet = ({
  isOpen,
  title,
  onClose,
  onSelect,
  ...listProps
}: Props): ReactElement => {
  const handleSelect = (dua: Dua | undefined): void => {
    onClose();
    onSelect(dua);
  };

  return (
    <Sheet hasList isOpen={isOpen} title={title} onClose={onClose}>
      <DuaOptions {...listProps} onSelect={handleSelect} />
    </Sheet>
  );
};
