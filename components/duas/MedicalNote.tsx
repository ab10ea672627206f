import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';

export const MedicalNote = (): ReactElement => {
  const { t } = useTranslation();
  return <Notice icon="medkit-outline" message={t('duas.medicalNote')} />;
};
