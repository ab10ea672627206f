import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PartRow } from '@/components/quran/PartRow';
import { SurahRow } from '@/components/quran/SurahRow';
import { VerseRow } from '@/components/quran/VerseRow';
import { NumberStar } from '@/components/reader/NumberStar';
import { Row } from '@/components/ui/Row';
import { useLanguage } from '@/hooks/useLanguage';
import type { QuranIndexPack } from '@/lib/content/types';
import type { ReferenceMatch } from '@/lib/quran/referenceSearch';
import { formatVerseName } from '@/lib/quran/verses';

interface Props {
  index: QuranIndexPack;
  match: ReferenceMatch;
}

export const ReferenceRow = ({ index, match }: Props): ReactElement => {
  const { t } = useTranslation();
  const language = useLanguage();

  switch (match.type) {
    case 'surah':
      return <SurahRow surah={match.surah} />;
    case 'part':
      return <PartRow part={match.part} />;
    case 'verse':
      return <VerseRow index={index} position={match.position} />;
    case 'page':
      return (
        <VerseRow
          index={index}
          position={match.position}
          title={t('quran.page', { page: match.page })}
          subtitle={formatVerseName(index, match.position, language)}
          leading={<NumberStar number={match.page} />}
        />
      );
    case 'missingVerse': {
      const { name, verseCount } = match.surah;
      return (
        <Row
          icon="alert-circle-outline"
          title={t('quran.search.verseLimit', { surah: name[language], verseCount })}
        />
      );
    }
  }
};
