/** Writes server/openapi.json and the app's API types. With --check, fails if either is stale. */
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import openapiTS, { astToString, COMMENT_HEADER } from 'openapi-typescript';

import { runFlaskCommand, SERVER_DIRECTORY } from './serverEnvironment';

const DOCUMENT_PATH = path.join(SERVER_DIRECTORY, 'openapi.json');
const TYPES_PATH = path.resolve(__dirname, '../../lib/api/schema.generated.ts');

// The application requires the setting, but printing the document opens no connection.
const UNUSED_DATABASE_URL = 'postgresql:///unused';

const isStale = (filePath: string, expected: string): boolean =>
  !existsSync(filePath) || readFileSync(filePath, 'utf8') !== expected;

const generateApi = async (isCheck: boolean): Promise<void> => {
  const document = await runFlaskCommand(['openapi', 'print'], UNUSED_DATABASE_URL);
  const types = await openapiTS(document, { defaultNonNullable: false });
  const outputs = [
    [DOCUMENT_PATH, document],
    [TYPES_PATH, COMMENT_HEADER + astToString(types)],
  ] as const;

  for (const [filePath, contents] of outputs) {
    if (!isCheck) {
      writeFileSync(filePath, contents);
    } else if (isStale(filePath, contents)) {
      throw new Error(`${path.relative('.', filePath)} is stale: run \`npm run generate:api\`.`);
    }
  }
};

generateApi(process.argv.includes('--check')).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
