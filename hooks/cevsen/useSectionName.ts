import { useTranslation } from 'react-i18next';

import type { SectionId } from '@/lib/cevsen/sections';

export const useSectionName = (): ((sectionId: SectionId) => string) => {
  const { t } = useTranslation();
  return (section) =>
    section === 'closing' ? t('cevsen.closing') : t('cevsen.section', { section });
};
