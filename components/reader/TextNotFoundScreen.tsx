import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { goBack } from '@/components/navigation/Header';
import { Screen } from '@/components/navigation/Screen';
import { ScreenScrollView } from '@/components/navigation/ScreenScrollView';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import type { Book } from '@/stores/readingStore';

interface Props {
  book: Book;
}

/** For a link to a surah, verse, part or section that does not exist. */
export const TextNotFoundScreen = ({ book }: Props): ReactElement => {
  const { t } = useTranslation();
  return (
    <Screen title={t(`${book}.title`)}>
      <ScreenScrollView>
        <EmptyState
          icon="book-outline"
          title={t('common.notFound.title')}
          message={t('common.notFound.message')}
        >
          <Button label={t('common.close')} onPress={goBack} />
        </EmptyState>
      </ScreenScrollView>
    </Screen>
  );
};
