import { readFileSync } from 'node:fs';
import { AndroidImportance } from '@notifee/react-native/dist/types/NotificationAndroid';
import validateNotification from '@notifee/react-native/dist/validators/validateNotification';
import validateTrigger from '@notifee/react-native/dist/validators/validateTrigger';
import type { Alert } from '../../libs/core/ports/NotificationScheduler';
import { inPackage, inRoot } from '../../scripts/paths';
import type { NotifeeLibrary } from '../../src/services/notifee/notifeeLibrary';
import { notificationOf } from '../../src/services/notifee/notification';

const notifeeSource = (file: string) =>
  readFileSync(
    inPackage('@notifee/react-native/ios/NotifeeCore', file),
    'utf8',
  );

it('has Notifee patched to read a timestamp as Gregorian and UTC', () => {
  const source = notifeeSource('NotifeeCoreUtil.m');
  expect(source).toContain('NSCalendarIdentifierGregorian');
  expect(source).toContain('timeZoneForSecondsFromGMT:0');
  expect(source).toContain('components.calendar = calendar;');
  expect(source).toContain('components.timeZone = calendar.timeZone;');
});

describe('the background refresh', () => {
  const swift = readFileSync(
    inRoot('ios/Ibkar/Refill/NotifeeRequest.swift'),
    'utf8',
  );

  const HELD_IN_NAMES = ['timestamp', 'at', 'threadId'];

  /** Keys, with their values where Swift writes those out. */
  const asSwift = (payload: object): string[] =>
    Object.entries(payload).flatMap(([key, value]) => {
      if (typeof value === 'object') {
        return [`"${key}": `, ...asSwift(value)];
      }
      const isNamed = value === 'varies' || HELD_IN_NAMES.includes(key);
      return `"${key}": ${isNamed ? '' : JSON.stringify(value)}`;
    });

  it("stores its payload under Notifee's keys", () => {
    const keys = (code: string) => code.match(/"__notifee_\w+"/g);
    expect(keys(swift)).toHaveLength(2);
    expect(keys(swift)).toEqual(keys(notifeeSource('NotifeeCoreUtil.h')));
  });

  it("writes every field that the app would, with Notifee's defaults", () => {
    const alert: Alert = {
      id: 'varies',
      at: Date.now() * 2,
      title: 'varies',
      body: 'varies',
      link: 'varies',
      sound: { kind: 'silent' },
      soundName: '',
    };
    const notification = validateNotification(
      notificationOf(alert, 'exact', { AndroidImportance } as NotifeeLibrary),
    );
    const trigger = validateTrigger({ type: 0, timestamp: alert.at });
    const expected = [...asSwift(notification), ...asSwift(trigger)];
    expect(expected).toContain('"banner": true');
    expect(expected.filter(entry => !swift.includes(entry))).toEqual([]);
    expect(swift).toContain(`let threadId = "${notification.ios?.threadId}"`);
  });
});
