import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { expect, it } from 'vitest';

const WRITE_PATTERN =
  /(?:(?:updateTable|insertInto|deleteFrom)\('|(?:update|upsert|insert)Rows\(\w+, '|(?:UPDATE|INSERT INTO|DELETE FROM) )([a-z]\w*)/g;

const sourceFiles = readdirSync(import.meta.dirname, { recursive: true, encoding: 'utf8' })
  .filter((filePath) => /(?<!\.test)\.ts$/.test(filePath) && !filePath.includes('migrations'))
  .map((filePath) => {
    const [layer, moduleName] = filePath.split(path.sep);
    const text = readFileSync(path.join(import.meta.dirname, filePath), 'utf8');
    return { filePath, owner: layer === 'modules' ? moduleName : layer, text };
  });

it('writes each table only from the module that declares it', () => {
  const ownersByTable = new Map(
    sourceFiles.flatMap(({ owner, text }) => {
      const declarations = text.split('  interface Tables {')[1] ?? '';
      return [...declarations.matchAll(/^ {4}(\w+):/gm)].map(([, table]) => [table, owner]);
    }),
  );
  const foreignWrites = sourceFiles.flatMap(({ filePath, owner, text }) =>
    [...text.matchAll(WRITE_PATTERN)]
      .map(([, table]) => table.replace(/_(.)/g, (_, letter) => letter.toUpperCase()))
      .filter((table) => (ownersByTable.get(table) ?? owner) !== owner)
      .map((table) => `${filePath} writes ${table}`),
  );

  expect(ownersByTable.get('places')).toBe('places');
  expect(foreignWrites).toEqual([]);
});
