import { useCallback, useEffect, useState, useSyncExternalStore } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import type { PackName, Packs } from '@/lib/content/types';

export type PackState<Name extends PackName> = { retry: () => void } & (
  { status: 'ready'; pack: Packs[Name] } | { status: 'loading' | 'error'; pack: undefined }
);

export const usePack = <Name extends PackName>(name: Name): PackState<Name> => {
  const { content } = useServices();
  const pack = useSyncExternalStore(content.subscribe, () => content.getLoadedPack(name));
  const [failedName, setFailedName] = useState<PackName | null>(null);
  const hasFailed = failedName === name;
  const shouldLoad = pack === undefined && !hasFailed;

  useEffect(() => {
    if (shouldLoad) content.loadPack(name).catch(() => setFailedName(name));
  }, [content, name, shouldLoad]);

  const retry = useCallback(() => setFailedName(null), []);

  if (pack) return { status: 'ready', pack, retry };
  return { status: hasFailed ? 'error' : 'loading', pack: undefined, retry };
};
