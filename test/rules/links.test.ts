import { linkOfRoute, routesOfLink } from '../../src/navigation/linkTable';

const screensOf = link => routesOfLink(link).map(({ name }) => name);

it.each([
  ['/today', ['Today']],
  ['/prayer-settings', ['Today', 'PrayerOptions']],
  ['/reflect/2027-02-08', ['Reflect', 'DayEditor']],
  ['/fasting/settings', ['Fasting', 'FastingOptions']],
  ['/names/99', ['Remember', 'Names', 'Name']],
  ['/azkar/evening', ['Remember', 'Azkar']],
])('%s opens on top of the screens that lead to it', (link, screens) => {
  expect(screensOf(link)).toEqual(screens);
  expect(linkOfRoute(routesOfLink(link).at(-1))).toBe(link);
});

it.each([
  'names/7',
  '/Names/07/',
  '//names/7?from=widget#top',
  '/names/٧',
  '/names/%D9%A7',
])('%s is the seventh Name', link => {
  expect(routesOfLink(link).at(-1)).toEqual({
    name: 'Name',
    params: { number: 7 },
  });
});

it.each([
  '',
  '/nowhere',
  '/names/0',
  '/names/100',
  '/names/1.5',
  '/reflect/2027-02-30',
  '/azkar/noon',
  '/duaa/constructor',
  '/%E0%A4%A',
])('the bad link %j opens Today', link => {
  expect(screensOf(link)).toEqual(['Today']);
});
