import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CounterBody } from '@/components/counter/CounterBody';
import { CounterControls } from '@/components/counter/CounterControls';
import { CounterOptions } from '@/components/counter/CounterOptions';
import { CounterSkeleton } from '@/components/counter/CounterSkeleton';
import { PersonalStatus } from '@/components/counter/PersonalStatus';
import { Screen } from '@/components/navigation/Screen';
import { ScreenScrollView } from '@/components/navigation/ScreenScrollView';
import { ContentError } from '@/components/ui/ContentError';
import { usePack } from '@/hooks/content/usePack';
import { usePersonalCounter } from '@/hooks/counter/usePersonalCounter';
import type { Dua } from '@/lib/content/types';
import type { CounterParams } from '@/lib/routes';

interface Props {
  params: CounterParams;
}

const LoadedCounter = ({ duas, params }: Props & { duas: Dua[] }): ReactElement => {
  const { t } = useTranslation();
  const { counter, dua, chooseDua, chooseTarget } = usePersonalCounter(duas, params);
  const isReflectionAct = params.reflectionDate !== undefined;

  return (
    <Screen
      sky="brand"
      title={t('counter.title')}
      subtitle={t(isReflectionAct ? 'reflect.act.title' : 'counter.personal')}
      actions={
        !isReflectionAct && (
          <CounterOptions
            duas={duas}
            dua={dua}
            target={counter.target}
            onChooseDua={chooseDua}
            onChooseTarget={chooseTarget}
          />
        )
      }
      footer={<CounterControls counter={counter} />}
    >
      <CounterBody key={counter.sessionKey} counter={counter} text={dua}>
        <PersonalStatus sessionKey={counter.sessionKey} target={counter.target} />
      </CounterBody>
    </Screen>
  );
};

export const PersonalCounter = ({ params }: Props): ReactElement => {
  const { t } = useTranslation();
  const { status, pack, retry } = usePack('duas');

  // The key restarts the user's choice when a link changes the parameters of an open counter.
  if (pack) return <LoadedCounter key={JSON.stringify(params)} duas={pack.items} params={params} />;
  return (
    <Screen sky="brand" title={t('counter.title')}>
      <ScreenScrollView>
        {status === 'error' ? <ContentError onRetry={retry} /> : <CounterSkeleton />}
      </ScreenScrollView>
    </Screen>
  );
};
