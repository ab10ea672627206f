import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { NoDuaResults } from '@/components/duas/NoDuaResults';
import { useScreenPadding } from '@/components/navigation/Screen';
import { Row } from '@/components/ui/Row';
import { RowGroupItem } from '@/components/ui/RowGroupItem';
import { useLanguage } from '@/hooks/useLanguage';
import type { Dua } from '@/lib/content/types';
import { getDuaPath } from '@/lib/routes';
import { createExcerpt } from '@/lib/text/createExcerpt';

interface Props {
  duas: Dua[];
}

export const DuaList = ({ duas }: Props): ReactElement => {
  const language = useLanguage();
  return (
    <FlashList
      data={duas}
      keyExtractor={(dua) => dua.id}
      contentContainerStyle={useScreenPadding()}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      ListEmptyComponent={NoDuaResults}
      renderItem={({ item, index }) => (
        <RowGroupItem isFirst={index === 0} isLast={index === duas.length - 1}>
          <Row
            title={item.title[language]}
            subtitle={createExcerpt(item.meaning[language])}
            onPress={() => router.push(getDuaPath(item.id))}
          />
        </RowGroupItem>
      )}
    />
  );
};
