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

/** Notifee's core ships compiled. This is from android/src/main/AndroidManifest.xml in its repository. */
const NOTIFEE_CORE = {
  version: '9.1.8',
  exactAlarmReceiver: 'app.notifee.core.AlarmPermissionBroadcastReceiver',
  permissions: [
    'ACCESS_NETWORK_STATE',
    'ACCESS_NOTIFICATION_POLICY',
    'BROADCAST_CLOSE_SYSTEM_DIALOGS',
    'FOREGROUND_SERVICE',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'SCHEDULE_EXACT_ALARM',
    'VIBRATE',
    'WAKE_LOCK',
  ],
};

const manifestOf = (buildType: string) =>
  `android/app/src/${buildType}/AndroidManifest.xml`;

const short = (permission: string) => permission.split('.').pop();

function permissions(manifest: string, node?: 'remove') {
  const listed = elements(manifest, 'uses-permission');
  return names(listed.filter(({ attributes }) => attributes.node === node)).map(
    short,
  );
}

const components = (node?: 'remove') =>
  names(
    elements(MANIFEST).filter(
      ({ tag, attributes }) =>
        ['application', 'activity', 'receiver', 'service'].includes(tag) &&
        attributes.node === node,
    ),
  );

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
    'ACCESS_NOTIFICATION_POLICY',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'SCHEDULE_EXACT_ALARM',
    'VIBRATE',
    'BILLING',
  ]);
});

test('knows the manifest of the installed Notifee', () => {
  expect(dependencies['@notifee/react-native']).toBe(NOTIFEE_CORE.version);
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
    ...permissions(manifestOf('release'), 'remove'),
  ]).toEqual(expect.arrayContaining([...merged, ...NOTIFEE_CORE.permissions]));
});

test('reaches the network in a debug build alone', () => {
  expect(permissions(manifestOf('debug'))).toEqual(['INTERNET']);
  expect(permissions(manifestOf('release'), 'remove')).toEqual(['INTERNET']);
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
  expect(components()).toEqual(defined.sort());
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
  const [task] = captures(
    read(`${KOTLIN}/rearm/RearmService.kt`),
    /TASK = "(\w+)"/g,
  );
  expect(read('src/services/backgroundEvents.ts')).toContain(
    `registerHeadlessTask('${task}'`,
  );
});

test('keeps Notifee from replaying past alerts on a grant of exact alarms', () => {
  expect(components('remove')).toEqual([NOTIFEE_CORE.exactAlarmReceiver]);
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
