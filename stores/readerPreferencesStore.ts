import Joi from 'joi';

import { createPersistedStore } from '@/stores/createPersistedStore';

export const TEXT_SIZE_PERCENT = { min: 80, max: 200, step: 10 };

interface ReaderPreferences {
  textSizePercent: number;
  showsTranslation: boolean;
  quranLayout: 'verses' | 'pages';
}

export const useReaderPreferencesStore = createPersistedStore<ReaderPreferences>({
  key: 'readerPreferences',
  version: 1,
  schema: Joi.object({
    textSizePercent: Joi.number().min(TEXT_SIZE_PERCENT.min).max(TEXT_SIZE_PERCENT.max),
    showsTranslation: Joi.boolean(),
    quranLayout: Joi.valid('verses', 'pages'),
  }).prefs({ presence: 'required' }),
  initialState: { textSizePercent: 100, showsTranslation: true, quranLayout: 'verses' },
});
