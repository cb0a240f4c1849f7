import { readFileSync } from 'node:fs';
import Parser from 'web-tree-sitter';
import { inPackage } from '../paths';

export interface SwiftOutline {
  /** Each as `line:column`. */
  errors: string[];
  /** Each struct's stored properties, by struct name. */
  structs: Record<string, string[]>;
}

type Node = Parser.SyntaxNode;

function errorsIn(node: Node): string[] {
  if (!node.hasError) {
    return [];
  }
  const inner = node.children.flatMap(errorsIn);
  const { row, column } = node.startPosition;
  return inner.length > 0 ? inner : [`${row + 1}:${column + 1}`];
}

const field = (node: Node, name: string): string =>
  node.childForFieldName(name)?.text ?? '';

const isStored = (member: Node): boolean =>
  member.type === 'property_declaration' &&
  !member.children.some(
    ({ type, text }) =>
      type === 'computed_property' ||
      (type === 'modifiers' && text.includes('static')),
  );

function structsIn(root: Node): SwiftOutline['structs'] {
  return Object.fromEntries(
    root.children
      .filter(node => field(node, 'declaration_kind') === 'struct')
      .map(node => [
        field(node, 'name'),
        (node.childForFieldName('body')?.children ?? [])
          .filter(isStored)
          .map(member => field(member, 'name')),
      ]),
  );
}

/**
 * Prints each file's outline as JSON, by path. Run it with `node --liftoff-only`:
 * the Swift grammar is too large for V8's optimising compiler.
 */
async function printOutlines(files: string[]): Promise<void> {
  await Parser.init();
  const parser = new Parser();
  parser.setLanguage(
    await Parser.Language.load(
      inPackage('tree-sitter-wasms', 'out', 'tree-sitter-swift.wasm'),
    ),
  );
  const outlines = files.map((file): [string, SwiftOutline] => {
    const { rootNode } = parser.parse(readFileSync(file, 'utf8'));
    return [file, { errors: errorsIn(rootNode), structs: structsIn(rootNode) }];
  });
  console.log(JSON.stringify(Object.fromEntries(outlines)));
}

printOutlines(process.argv.slice(2));
