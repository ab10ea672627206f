import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ContinueSectionRow } from '@/components/cevsen/ContinueSectionRow';
import { ScreenScrollView } from '@/components/navigation/ScreenScrollView';
import { ContinueCard } from '@/components/read/ContinueCard';
import { OftenReadSurahs } from '@/components/read/OftenReadSurahs';
import { QuranTiles } from '@/components/read/QuranTiles';
import { ContentError } from '@/components/ui/ContentError';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { radii } from '@/constants/theme';
import { useLastSection } from '@/hooks/cevsen/useLastSection';
import { usePack } from '@/hooks/content/usePack';
import { useQuranTexts } from '@/hooks/quran/useQuranTexts';
import { getCounterPath } from '@/lib/routes';

const CONTINUE_CARD_HEIGHT = 146;

export const ReadHub = (): ReactElement => {
  const { t } = useTranslation();
  const { status, pack: index, retry } = usePack('quran-index');
  const lastSection = useLastSection();
  // Loads the reader's packs while the user chooses what to read.
  useQuranTexts();

  return (
    <ScreenScrollView>
      {index && <ContinueCard index={index} />}
      {status === 'error' && <ContentError onRetry={retry} />}
      {status === 'loading' && (
        <Skeleton>
          <SkeletonBlock height={CONTINUE_CARD_HEIGHT} borderRadius={radii.card} />
        </Skeleton>
      )}
      <Section title={t('quran.title')}>
        <QuranTiles />
      </Section>
      <Section title={t('quran.hub.duasSection')}>
        <RowGroup>
          <Row
            isStrong
            icon="shield-outline"
            title={t('cevsen.title')}
            subtitle={t('cevsen.summary')}
            onPress={() => router.push('/read/cevsen')}
          />
          {lastSection !== undefined && <ContinueSectionRow sectionId={lastSection} />}
          <Row
            isStrong
            icon="heart-outline"
            title={t('quran.hub.duas')}
            subtitle={t('quran.hub.duasSubtitle')}
            onPress={() => router.push('/read/duas')}
          />
          <Row
            isStrong
            icon="finger-print"
            title={t('quran.hub.counter')}
            subtitle={t('quran.hub.counterSubtitle')}
            onPress={() => router.push(getCounterPath())}
          />
        </RowGroup>
      </Section>
      {index && <OftenReadSurahs index={index} />}
    </ScreenScrollView>
  );
};
