import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusText } from '@/components/counter/StatusText';
import { getRounds } from '@/lib/counter/rounds';
import { selectSession, useCounterStore, type SessionKey } from '@/stores/counterStore';

interface Props {
  sessionKey: SessionKey;
  target: number;
}

export const PersonalStatus = ({ sessionKey, target }: Props): ReactElement => {
  const { t } = useTranslation();
  const roundCount = useCounterStore((state) => {
    const { count } = selectSession(state, sessionKey);
    return getRounds({ count, target, hasRounds: true }).completedRoundCount;
  });

  return roundCount === 0 ? (
    <StatusText>{t('counter.tapHint')}</StatusText>
  ) : (
    <StatusText isEmphasized>{t('counter.roundsDone', { count: roundCount })}</StatusText>
  );
};
