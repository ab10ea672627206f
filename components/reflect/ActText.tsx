import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/Text';
import { usePack } from '@/hooks/content/usePack';
import { useLanguage } from '@/hooks/useLanguage';
import type { ReflectionAct } from '@/lib/content/types';
import { parseVerseReference } from '@/lib/content/verseReference';
import { findDua, isShortPhrase } from '@/lib/duas/duas';

const ZikirActText = ({ duaId, count }: { duaId: string; count: number }): string => {
  const { t } = useTranslation();
  const language = useLanguage();
  const dua = findDua(usePack('duas').pack?.items ?? [], duaId);
  if (!dua) return t('reflect.act.unknownDua', { count });
  const values = { count, title: dua.title[language] };
  // In the other categories a title describes the dua, and is not the words that are said.
  const isTitleSpoken = isShortPhrase(dua) && ['tesbihat', 'group'].includes(dua.category);
  return isTitleSpoken ? t('reflect.act.phrase', values) : t('reflect.act.dua', values);
};

const ReadActText = ({ reference }: { reference: string }): string => {
  const { t } = useTranslation();
  const language = useLanguage();
  const surah = usePack('quran-index').pack?.items[parseVerseReference(reference).surah - 1];
  const passage = surah ? `${surah.name[language]} ${reference}` : reference;
  return t('reflect.act.read', { passage: passage.replace(/(\d)-/, '$1–') });
};

interface Props {
  act: ReflectionAct;
}

/** Names the dua or the surah as soon as its pack is loaded. */
export const ActText = ({ act }: Props): ReactElement => (
  <Text variant="heading">
    {act.type === 'zikir' ? (
      <ZikirActText duaId={act.ref} count={act.count} />
    ) : (
      <ReadActText reference={act.ref} />
    )}
  </Text>
);
