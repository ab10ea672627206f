import Joi from 'joi';

import { createPersistedStore } from '@/stores/createPersistedStore';

interface InviteState {
  /** The code of an invite link that was opened before onboarding. */
  pendingCode: string | null;
}

export const useInviteStore = createPersistedStore<InviteState>({
  key: 'invite',
  version: 1,
  schema: Joi.object({ pendingCode: Joi.string().allow(null).required() }),
  initialState: { pendingCode: null },
});
