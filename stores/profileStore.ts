import Joi from 'joi';

import { LANGUAGES, type Language } from '@/lib/i18n/language';
import { createPersistedStore } from '@/stores/createPersistedStore';

export const APPEARANCES = ['system', 'light', 'dark'] as const;
export type Appearance = (typeof APPEARANCES)[number];

interface ProfileState {
  /** Null until onboarding is complete. */
  nickname: string | null;
  /** Null follows the device. */
  language: Language | null;
  appearance: Appearance;
}

export const useProfileStore = createPersistedStore<ProfileState>({
  key: 'profile',
  version: 1,
  schema: Joi.object({
    nickname: Joi.string().allow(null),
    language: Joi.valid(...LANGUAGES, null),
    appearance: Joi.valid(...APPEARANCES),
  }).prefs({ presence: 'required' }),
  initialState: { nickname: null, language: null, appearance: 'system' },
});
