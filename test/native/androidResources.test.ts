import { basename, dirname } from 'node:path';
import { FACES, LANGUAGES } from '../../libs/common/constants/appearance';
import {
  captures,
  elements,
  filesIn,
  KOTLIN,
  MAIN,
  MANIFEST,
  names,
  read,
} from './androidProject';

const RES = `${MAIN}/res`;
const FILES = filesIn(RES, '.xml');
const LAYOUTS = filesIn(`${RES}/layout`, '.xml');
const SOURCES = filesIn(KOTLIN, '.kt').map(read).join('\n');

/** What a launcher will inflate, on every Android version that the app supports. */
const REMOTE_VIEWS = [
  'FrameLayout',
  'GridLayout',
  'LinearLayout',
  'RelativeLayout',
  'Button',
  'Chronometer',
  'ImageButton',
  'ImageView',
  'ProgressBar',
  'TextView',
];

const idsOf = (file: string) => captures(read(file), /@\+id\/(\w+)/g);

const DEFINED = FILES.flatMap(file => {
  const folder = basename(dirname(file));
  if (folder === 'values') {
    return elements(file)
      .filter(({ tag }) => tag !== 'resources' && tag !== 'item')
      .map(({ tag, attributes }) => `${tag}/${attributes.name}`);
  }
  return folder.startsWith('values-')
    ? []
    : [
        `${folder.split('-')[0]}/${basename(file, '.xml')}`,
        ...idsOf(file).map(id => `id/${id}`),
      ];
});

// AppCompat brings the abc_ resources, and `npm run assets` the raw ones.
const NAMED = [
  ...captures([MANIFEST, ...FILES].map(read).join('\n'), /@(\w+\/\w+)/g),
  ...captures(SOURCES, /(?<![\w.])R\.(\w+\.\w+)/g).map(name =>
    name.replace('.', '/'),
  ),
].filter(name => !/\/abc_|^raw\//.test(name));

function strings(folder: string) {
  return Object.fromEntries(
    elements(`${RES}/${folder}/strings.xml`, 'string')
      .filter(({ attributes }) => attributes.translatable !== 'false')
      .map(({ attributes, text }) => [attributes.name, text]),
  );
}

test('every resource that is named exists', () => {
  expect(NAMED).toContain('id/countdown');
  expect(NAMED.filter(name => !DEFINED.includes(name))).toEqual([]);
});

test('every resource but the keep list is named', () => {
  expect(DEFINED.filter(name => !NAMED.includes(name))).toEqual([
    'raw/app_ibkar_keep',
  ]);
});

test('keeps what only JavaScript names', () => {
  const [{ attributes }] = elements(`${RES}/raw/app_ibkar_keep.xml`);
  expect(attributes.keep).toBe('@raw/adhan_*,@drawable/ic_stat_ibkar');
});

test("offers the app's languages to the system", () => {
  expect(names(elements(`${RES}/xml/locales.xml`, 'locale'))).toEqual(
    [...LANGUAGES].sort(),
  );
});

test.each(LANGUAGES)('has every string in %s', language => {
  const english = strings('values');
  const own = language === 'en' ? english : strings(`values-${language}`);
  expect(Object.keys(own)).toEqual(Object.keys(english));
  // Android refuses a bare apostrophe, and drops a bare quotation mark.
  expect(
    Object.values(own).filter(text => /^$|(?<!\\)['"]/.test(text)),
  ).toEqual([]);
  expect(own.widget_open_app === english.widget_open_app).toBe(
    language === 'en',
  );
});

test('every resource file is well-formed', () => {
  expect(FILES.filter(file => elements(file).length === 0)).toEqual([]);
});

test.each(LAYOUTS)('%s uses only views that a launcher inflates', layout => {
  const tags = elements(layout).map(({ tag }) => tag);
  expect(tags.filter(tag => !REMOTE_VIEWS.includes(tag))).toEqual([]);
});

test('each function sets only views of the layout that it draws', () => {
  const drawing = SOURCES.split(/\bfun /).filter(body =>
    body.includes('R.layout.'),
  );
  expect(drawing).toHaveLength(
    LAYOUTS.filter(file => !file.includes('_preview')).length,
  );
  for (const body of drawing) {
    const [layout] = captures(body, /R\.layout\.(\w+)/g);
    const set = [
      ...captures(body, /(?<![\w.])R\.id\.(\w+)/g),
      ...(body.includes('widgetCard(') ? ['card'] : []),
      ...(body.includes('placeCountdown(') ? ['countdown'] : []),
    ];
    expect(new Set(set)).toEqual(new Set(idsOf(`${RES}/layout/${layout}.xml`)));
  }
});

test('the widgets name bundled faces', () => {
  expect(
    captures(read(`${KOTLIN}/Fonts.kt`), /const val \w+ = "(.+)"/g),
  ).toEqual([FACES.naskh, FACES.naskhBold, FACES.nastaliq, FACES.nastaliqBold]);
});
