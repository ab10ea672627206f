import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenScrollView } from '@/components/navigation/ScreenScrollView';
import type { IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { DUA_CATEGORIES, type Dua, type DuaCategory } from '@/lib/content/types';
import { filterByCategory } from '@/lib/duas/duas';
import { getCounterPath } from '@/lib/routes';

const CATEGORY_ICONS: Record<DuaCategory, IconName> = {
  tesbihat: 'sparkles-outline',
  'morning-evening': 'partly-sunny-outline',
  quran: 'book-outline',
  'daily-life': 'home-outline',
  'well-being': 'heart-outline',
  group: 'people-outline',
  hatim: 'ribbon-outline',
};

interface Props {
  duas: Dua[];
}

export const CategoryMenu = ({ duas }: Props): ReactElement => {
  const { t } = useTranslation();
  return (
    <ScreenScrollView>
      <RowGroup>
        <Row
          isStrong
          icon="finger-print"
          title={t('counter.title')}
          subtitle={t('duas.counterSubtitle')}
          onPress={() => router.push(getCounterPath())}
        />
      </RowGroup>
      <Section title={t('duas.categoriesTitle')}>
        <RowGroup>
          {DUA_CATEGORIES.map((category) => (
            <Row
              key={category}
              icon={CATEGORY_ICONS[category]}
              title={t(`duas.categories.${category}`)}
              subtitle={t('duas.duaCount', { count: filterByCategory(duas, category).length })}
              onPress={() => router.push(`/read/duas?category=${category}`)}
            />
          ))}
        </RowGroup>
      </Section>
    </ScreenScrollView>
  );
};
