import { parseArgs } from 'node:util';

import { buildContent } from '@/content/build/buildContent';
import { CONTENT_DIRECTORY_OPTION, runBuildCommand } from '@/content/build/command';
import { PACK_NAMES } from '@/lib/content/types';

runBuildCommand(() => {
  const { values } = parseArgs({
    options: { record: { type: 'boolean' }, ...CONTENT_DIRECTORY_OPTION },
  });
  return buildContent(values['content-directory'], values.record ? PACK_NAMES : []);
});
