import { BottomSheetFlatList, type BottomSheetFlatListMethods } from '@gorhom/bottom-sheet';
import { memo, useEffect, useMemo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ListRenderItem } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { RowGroupItem } from '@/components/ui/RowGroupItem';
import { spacing } from '@/constants/theme';
import { useLanguage } from '@/hooks/useLanguage';
import { findMatchedAlias, searchCities } from '@/lib/cities/citySearch';
import { getCityName, toPrayerCity, type PrayerCity } from '@/lib/cities/prayerCity';
import type { CitiesPack, City } from '@/lib/content/types';

interface Props {
  pack: CitiesPack;
  query: string;
  selectedCityId?: string;
  onSelect(city: PrayerCity): void;
}

export const CityResults = memo(function CityResults({
  pack,
  query,
  selectedCityId,
  onSelect,
}: Props): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const insets = useSafeAreaInsets();
  const cities = useMemo(() => searchCities(pack, query), [pack, query]);
  const listRef = useRef<BottomSheetFlatListMethods>(null);

  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [query]);

  const renderCity: ListRenderItem<City> = ({ item: city, index }) => (
    <RowGroupItem isFirst={index === 0} isLast={index === cities.length - 1}>
      <Row
        title={getCityName(city, language)}
        subtitle={[
          findMatchedAlias(city, query),
          city.region,
          pack.countries[city.country]?.[language],
        ]
          .filter(Boolean)
          .join(', ')}
        trailing={city.id === selectedCityId && <Icon name="checkmark-circle" color="primary" />}
        onPress={() => onSelect(toPrayerCity(city, pack))}
      />
    </RowGroupItem>
  );

  return (
    <BottomSheetFlatList
      ref={listRef}
      data={cities}
      keyExtractor={(city: City) => city.id}
      renderItem={renderCity}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom: insets.bottom + spacing.xl }}
      ListEmptyComponent={
        <EmptyState
          icon="search"
          title={t('prayer.city.noResultsTitle')}
          message={t('prayer.city.noResultsMessage')}
        />
      }
    />
  );
});
