import { BottomSheetSectionList } from '@gorhom/bottom-sheet';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { RowGroupItem } from '@/components/ui/RowGroupItem';
import { SearchField } from '@/components/ui/SearchField';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { spacing } from '@/constants/theme';
import { getCustomaryTarget } from '@/hooks/rooms/useCreateRoomForm';
import { useFormatters, useLanguage } from '@/hooks/useLanguage';
import type { Dua } from '@/lib/content/types';
import { searchDuas } from '@/lib/duas/searchDuas';

interface Props {
  duas: Dua[];
  onSelectDua(dua: Dua): void;
  onSelectOwnText(): void;
}

/** The catalogue inside a sheet, with the duas that groups recite first. */
export const DuaPickerList = ({ duas, onSelectDua, onSelectOwnText }: Props): ReactElement => {
  const { t } = useTranslation();
  const language = useLanguage();
  const { formatNumber } = useFormatters();
  const insets = useSafeAreaInsets();
  const [query, setQuery] = useState('');
  const matches = searchDuas(duas, query, language);
  const sections = [
    { title: t('rooms.create.groupDuas'), data: matches.filter((dua) => dua.category === 'group') },
    { title: t('rooms.create.otherDuas'), data: matches.filter((dua) => dua.category !== 'group') },
  ].filter(({ data }) => data.length > 0);

  return (
    <>
      <SearchField label={t('rooms.create.searchDuas')} value={query} onChangeText={setQuery} />
      <BottomSheetSectionList
        sections={sections}
        keyExtractor={(dua) => dua.id}
        keyboardShouldPersistTaps="handled"
        stickySectionHeadersEnabled={false}
        contentContainerStyle={{ paddingBottom: insets.bottom + spacing.xl }}
        ListHeaderComponent={
          <RowGroup>
            <Row
              icon="create-outline"
              title={t('rooms.create.ownText')}
              subtitle={matches.length === 0 ? t('rooms.create.noMatches') : undefined}
              onPress={onSelectOwnText}
            />
          </RowGroup>
        }
        ListHeaderComponentStyle={{ marginBottom: spacing.sm }}
        renderSectionHeader={({ section }) => <SectionHeader title={section.title} />}
        renderItem={({ item: dua, index, section }) => (
          <RowGroupItem isFirst={index === 0} isLast={index === section.data.length - 1}>
            <Row
              title={dua.title[language]}
              value={`× ${formatNumber(getCustomaryTarget(dua))}`}
              trailing={null}
              onPress={() => onSelectDua(dua)}
            />
          </RowGroupItem>
        )}
      />
    </>
  );
};
