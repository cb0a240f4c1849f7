import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import ts from 'typescript';

const CONTRACT = join(__dirname, '../../libs/common/types/sharedStore.ts');

/** The field names of each interface of the shared store, by interface name. */
export function sharedFields(): Record<string, string[]> {
  const source = ts.createSourceFile(
    CONTRACT,
    readFileSync(CONTRACT, 'utf8'),
    ts.ScriptTarget.Latest,
  );
  return Object.fromEntries(
    source.statements
      .filter(ts.isInterfaceDeclaration)
      .map(({ name, members }) => [
        name.text,
        members
          .filter(ts.isPropertySignature)
          .map(member => member.name.getText(source)),
      ]),
  );
}
