import { parseArgs } from 'node:util';

import { buildContent } from '@/content/build/buildContent';
import { runBuildCommand } from '@/content/build/command';
import { CONTENT_DIRECTORY } from '@/content/build/sourceFiles';
import { PACK_NAMES } from '@/lib/content/types';

runBuildCommand(() => {
  const { values } = parseArgs({ options: { record: { type: 'boolean' } } });
  return buildContent(CONTENT_DIRECTORY, values.record ? PACK_NAMES : []);
});
