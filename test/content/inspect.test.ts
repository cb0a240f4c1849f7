import { execFileSync } from 'node:child_process';
import { ROOT } from '../../scripts/paths';

function inspect(verb, ...lines) {
  const output = execFileSync('npm', ['run', '-s', 'inspect', '--', verb], {
    cwd: ROOT,
    encoding: 'utf8',
    input: lines.join('\r\n'),
  });
  return output
    .trim()
    .split('\n')
    .map(line => JSON.parse(line));
}

it('inspect names answers each line, and a bad one with its error', () => {
  const [[name], all, ...bad] = inspect(
    'names',
    '{"lang":"en","query":"Raheem"}',
    '',
    '{"lang":"UR","query":null}',
    '{"lang":"xx"}',
    'oops',
  );
  expect(name).toMatchObject({
    number: 2,
    meaning: expect.stringContaining('Merciful'),
  });
  expect(Object.keys(name.verses[0]).sort()).toEqual([
    'ayah',
    'surah',
    'text',
    'translation',
  ]);
  expect(all).toHaveLength(99);
  expect(bad).toEqual([
    { error: expect.stringMatching(/^lang: /) },
    { error: expect.any(String) },
  ]);
});

it('inspect places ranks the phone’s country first among equals', () => {
  const [[first]] = inspect('places', '{"query":"Hyderabad","country":"pk"}');
  expect(first).toMatchObject({
    name: 'Hyderabad',
    country: 'PK',
    tz: 'Asia/Karachi',
  });
});
