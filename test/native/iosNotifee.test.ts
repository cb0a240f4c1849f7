import { readFileSync } from 'node:fs';
import validateNotification from '@notifee/react-native/dist/validators/validateNotification';
import validateTrigger from '@notifee/react-native/dist/validators/validateTrigger';
import { inPackage, inRoot } from '../../scripts/paths';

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

  /** Keys, with their values unless those vary from alert to alert. */
  const asSwift = (payload: object): string[] =>
    Object.entries(payload).flatMap(([key, value]) => {
      if (typeof value === 'object') {
        return [`"${key}": `, ...asSwift(value)];
      }
      const varies = value === 'varies' || key === 'timestamp';
      return `"${key}": ${varies ? '' : JSON.stringify(value)}`;
    });

  it("stores its payload under Notifee's keys", () => {
    const keys = (code: string) => code.match(/"__notifee_\w+"/g);
    expect(keys(swift)).toHaveLength(2);
    expect(keys(swift)).toEqual(keys(notifeeSource('NotifeeCoreUtil.h')));
  });

  it('writes every field and default that Notifee would', () => {
    const notification = validateNotification({
      id: 'varies',
      title: 'varies',
      body: 'varies',
      data: { link: 'varies', at: 'varies' },
      ios: { threadId: 'varies', interruptionLevel: 'timeSensitive' },
    });
    const trigger = validateTrigger({ type: 0, timestamp: Date.now() * 2 });
    const expected = [...asSwift(notification), ...asSwift(trigger)];
    expect(expected).toContain('"banner": true');
    expect(expected.filter(entry => !swift.includes(entry))).toEqual([]);
  });
});
