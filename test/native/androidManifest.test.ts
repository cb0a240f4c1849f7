import { existsSync } from 'node:fs';
import { dependencies } from '../../package.json';
import { inRoot } from '../../scripts/paths';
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

const short = (permission: string) => permission.split('.').pop();

function permissions(manifest: string, node?: 'remove') {
  const listed = elements(manifest, 'uses-permission');
  return names(listed.filter(({ attributes }) => attributes.node === node)).map(
    short,
  );
}

function inside(component: string, tag: string) {
  return elements(MANIFEST)
    .filter(({ attributes }) => attributes.name === component)
    .flatMap(({ descendants }) => descendants)
    .filter(element => element.tag === tag);
}

test('asks only for the permissions that the app uses', () => {
  expect(permissions(MANIFEST)).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'SCHEDULE_EXACT_ALARM',
    'VIBRATE',
    'WAKE_LOCK',
    'BILLING',
  ]);
});

test("keeps or strips each permission in a library's manifest", () => {
  const merged = Object.keys(dependencies)
    .map(name => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(path => existsSync(inRoot(path)))
    .flatMap(path => permissions(path));
  expect(merged).toContain('WRITE_EXTERNAL_STORAGE');
  expect([
    ...permissions(MANIFEST),
    ...permissions(MANIFEST, 'remove'),
  ]).toEqual(expect.arrayContaining(merged));
});

test('reaches the network in a debug build alone', () => {
  const of = (type: string) => `android/app/src/${type}/AndroidManifest.xml`;
  expect(permissions(of('debug'))).toEqual(['INTERNET']);
  expect(permissions(of('release'), 'remove')).toEqual(['INTERNET']);
});

test.each(['cloud-backup', 'device-transfer'])(
  'keeps its data out of %s',
  way => {
    expect(elements(MANIFEST, 'application')[0].attributes).toMatchObject({
      allowBackup: 'false',
      dataExtractionRules: '@xml/data_extraction_rules',
    });
    const [{ descendants }] = elements(
      `${MAIN}/res/xml/data_extraction_rules.xml`,
      way,
    );
    expect(descendants.filter(({ tag }) => tag !== 'exclude')).toEqual([]);
    expect(descendants.map(({ attributes }) => attributes.domain)).toEqual(
      expect.arrayContaining([
        'root',
        'file',
        'database',
        'sharedpref',
        'external',
      ]),
    );
  },
);

test('declares exactly the components that the Kotlin defines', () => {
  const component =
    /^class (\w+) :\s+(?:Application|ReactActivity|BroadcastReceiver|JobService|SnapshotWidget)\(/gm;
  const defined = filesIn(KOTLIN, '.kt')
    .map(read)
    .flatMap(source => {
      const [folder] = captures(source, /^package app\.ibkar(.*)$/gm);
      return captures(source, component).map(name => `${folder}.${name}`);
    });
  const declared = elements(MANIFEST).filter(({ tag }) =>
    ['application', 'activity', 'receiver', 'service'].includes(tag),
  );
  expect(names(declared)).toEqual(defined.sort());
});

test('opens ibkar:// links', () => {
  expect(inside('.MainActivity', 'data').map(data => data.attributes)).toEqual([
    { scheme: 'ibkar' },
  ]);
});

test('rearms after each event that loses or shifts alarms', () => {
  expect(names(inside('.rearm.RearmReceiver', 'action'))).toEqual([
    'android.app.action.SCHEDULE_EXACT_ALARM_PERMISSION_STATE_CHANGED',
    'android.intent.action.BOOT_COMPLETED',
    'android.intent.action.MY_PACKAGE_REPLACED',
    'android.intent.action.TIMEZONE_CHANGED',
    'android.intent.action.TIME_SET',
  ]);
  expect(elements(MANIFEST, 'service')[0].attributes).toMatchObject({
    name: '.rearm.RearmService',
    permission: 'android.permission.BIND_JOB_SERVICE',
  });
  expect(read(`${KOTLIN}/rearm/RearmService.kt`)).toContain('"IbkarRearm"');
});

test.each(['Prayer', 'Names', 'Tasbih'])(
  'offers and redraws the %s widget',
  kind => {
    const receiver = `.widgets.${kind}Widget`;
    const info = `widget_${kind.toLowerCase()}`;
    expect(names(inside(receiver, 'action'))).toEqual([
      'android.appwidget.action.APPWIDGET_UPDATE',
    ]);
    expect(inside(receiver, 'meta-data')[0].attributes).toEqual({
      name: 'android.appwidget.provider',
      resource: `@xml/${info}`,
    });
    expect(elements(`${MAIN}/res/xml/${info}.xml`)[0].attributes).toMatchObject(
      {
        description: `@string/${info}_description`,
        initialLayout: '@layout/widget_open_app',
        previewImage: `@drawable/${info}_sketch`,
        previewLayout: `@layout/${info}_preview`,
        resizeMode: 'horizontal|vertical',
      },
    );
    expect(read(`${KOTLIN}/widgets/Widgets.kt`)).toContain(`${kind}Widget()`);
  },
);
