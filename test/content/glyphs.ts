import { execFileSync } from 'node:child_process';
import { FACES } from '../../libs/common/constants/appearance';
import { inAssets, ROOT } from '../../scripts/paths';

/** fontkit ships only as ES modules, which Node loads and Jest does not. */
const LIST_CODE_POINTS = `
  import { openSync } from 'fontkit';
  const font = openSync(process.argv[1]);
  const drawn = font.characterSet.filter(point => font.hasGlyphForCodePoint(point));
  console.log(JSON.stringify(drawn));
`;

/** The characters of `texts` that a bundled face cannot draw. */
export function missingGlyphs(face: keyof typeof FACES, texts: string[]) {
  const file = inAssets('fonts', `${FACES[face]}.ttf`);
  const drawn: number[] = JSON.parse(
    execFileSync(
      process.execPath,
      ['--input-type=module', '--eval', LIST_CODE_POINTS, file],
      { cwd: ROOT, encoding: 'utf8' },
    ),
  );
  return [...new Set(texts.join(''))].filter(
    character => !drawn.includes(character.codePointAt(0)!),
  );
}
