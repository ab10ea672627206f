import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ContinueSectionRow } from '@/components/cevsen/ContinueSectionRow';
import { SectionBookmarks } from '@/components/cevsen/SectionBookmarks';
import { CELL_MARGIN, SectionCell } from '@/components/cevsen/SectionCell';
import { useScreenPadding } from '@/components/navigation/Screen';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SCREEN_INSET, spacing } from '@/constants/theme';
import { useLastSection } from '@/hooks/cevsen/useLastSection';
import { SECTION_NUMBERS } from '@/lib/cevsen/sections';
import { getCevsenPath } from '@/lib/routes';

const COLUMN_COUNT = 5;

export const SectionGrid = (): ReactElement => {
  const { t } = useTranslation();
  const lastSection = useLastSection();

  const header = (
    <View style={styles.header}>
      <RowGroup>
        {lastSection !== undefined && <ContinueSectionRow sectionId={lastSection} />}
        <Row
          isStrong
          icon="moon-outline"
          title={t('cevsen.closing')}
          subtitle={t('cevsen.closingSubtitle')}
          onPress={() => router.push(getCevsenPath('closing'))}
        />
      </RowGroup>
      <SectionBookmarks />
      <SectionHeader title={t('cevsen.sections')} />
    </View>
  );

  return (
    <FlashList
      data={SECTION_NUMBERS}
      numColumns={COLUMN_COUNT}
      contentContainerStyle={{
        ...useScreenPadding(),
        paddingHorizontal: SCREEN_INSET - CELL_MARGIN,
      }}
      ListHeaderComponent={header}
      renderItem={({ item }) => <SectionCell section={item} isLastRead={item === lastSection} />}
    />
  );
};

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingHorizontal: CELL_MARGIN },
});
