import {
  AZKAR_SESSIONS,
  NAME_COUNT,
} from '../../libs/common/records/remembrance';
import { isDateKey } from '../../libs/common/time/dates';
import type { ScreenName } from '../../libs/common/types/screens';
import { DUAA_CATEGORIES, DUAAS } from '../../libs/content/duaas/duaas';
import { PASSAGES } from '../../libs/content/passages/passages';
import { asciiDigits } from '../../libs/core/rules/digits';

interface Link {
  path: string;
  /** The screen that Back leads to. A tab's first screen has none. */
  under?: ScreenName;
  /** A last part of the path, which `read` turns into a parameter or refuses. */
  param?: { name: string; read(text: string): string | number | undefined };
}

export interface LinkedRoute {
  name: ScreenName;
  params?: Record<string, string | number>;
}

const idAmong = (items: () => readonly { id: string }[]): Link['param'] => ({
  name: 'id',
  read: text => items().find(({ id }) => id.toLowerCase() === text)?.id,
});

const readNameNumber = (text: string): number | undefined =>
  /^\d+$/.test(text) && Number(text) >= 1 && Number(text) <= NAME_COUNT
    ? Number(text)
    : undefined;

/** One table for `ibkar://` links, widgets, alerts and the preview's address bar. */
const LINKS: Record<ScreenName, Link> = {
  Today: { path: 'today' },
  History: { path: 'history', under: 'Today' },
  Month: { path: 'month', under: 'Today' },
  PrayerOptions: { path: 'prayer-settings', under: 'Today' },
  Place: { path: 'location', under: 'Today' },
  Qibla: { path: 'qibla', under: 'Today' },
  Mosques: { path: 'mosques', under: 'Today' },
  Calendar: { path: 'calendar', under: 'Today' },
  Reflect: { path: 'reflect' },
  DayEditor: {
    path: 'reflect',
    under: 'Reflect',
    param: { name: 'date', read: text => (isDateKey(text) ? text : undefined) },
  },
  Fasting: { path: 'fasting' },
  FastingOptions: { path: 'fasting/settings', under: 'Fasting' },
  Remember: { path: 'remember' },
  Names: { path: 'names', under: 'Remember' },
  Name: {
    path: 'names',
    under: 'Names',
    param: { name: 'number', read: readNameNumber },
  },
  NamesStudy: { path: 'names/study', under: 'Names' },
  NamesSources: { path: 'names/about', under: 'Names' },
  Duaas: { path: 'duaas', under: 'Remember' },
  DuaaCategory: {
    path: 'duaas',
    under: 'Duaas',
    param: idAmong(() => DUAA_CATEGORIES),
  },
  Duaa: { path: 'duaa', under: 'Duaas', param: idAmong(() => DUAAS) },
  Azkar: {
    path: 'azkar',
    under: 'Remember',
    param: {
      name: 'session',
      read: text => AZKAR_SESSIONS.find(session => session === text),
    },
  },
  Tasbih: { path: 'tasbih', under: 'Remember' },
  Passages: { path: 'quran', under: 'Remember' },
  Passage: { path: 'quran', under: 'Passages', param: idAmong(() => PASSAGES) },
  More: { path: 'more' },
  Appearance: { path: 'appearance', under: 'More' },
  PrivateMode: { path: 'private', under: 'More' },
  Widgets: { path: 'widgets', under: 'More' },
  Export: { path: 'export', under: 'More' },
  Premium: { path: 'premium', under: 'More' },
  CrashReports: { path: 'crash-reports', under: 'More' },
  About: { path: 'about', under: 'More' },
};

function routeAt(path: string): LinkedRoute {
  for (const name of Object.keys(LINKS) as ScreenName[]) {
    const { path: start, param } = LINKS[name];
    if (!param && path === start) {
      return { name };
    }
    if (param && path.startsWith(`${start}/`)) {
      const value = param.read(path.slice(start.length + 1));
      if (value !== undefined) {
        return { name, params: { [param.name]: value } };
      }
    }
  }
  return { name: 'Today' };
}

function cleanPath(link: string): string {
  try {
    const path = asciiDigits(decodeURIComponent(link.split(/[?#]/)[0]));
    return path.toLowerCase().split('/').filter(Boolean).join('/');
  } catch {
    return '';
  }
}

/** The screen that a link opens, on top of those that lead to it. A bad link opens Today. */
export function routesOfLink(link: string): LinkedRoute[] {
  const routes = [routeAt(cleanPath(link))];
  for (let name = LINKS[routes[0].name].under; name; name = LINKS[name].under) {
    routes.unshift({ name });
  }
  return routes;
}

export function linkOfRoute({ name, params }: LinkedRoute): string {
  const { path, param } = LINKS[name];
  return param ? `/${path}/${params?.[param.name]}` : `/${path}`;
}
