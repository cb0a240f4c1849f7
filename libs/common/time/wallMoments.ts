import type { DateKey, Instant, WallMoment } from '../types/time';
import { twoDigits } from './dates';
import { dateInZone, instantInZone, minuteOfDay } from './zones';

export const wallMoment = (date: DateKey, minute: number): WallMoment =>
  `${date}T${twoDigits(Math.floor(minute / 60))}:${twoDigits(minute % 60)}`;

export const dateOfMoment = (moment: WallMoment): DateKey =>
  moment.slice(0, 10);

export const minuteOfMoment = (moment: WallMoment): number =>
  Number(moment.slice(11, 13)) * 60 + Number(moment.slice(14));

export const momentInZone = (instant: Instant, tz: string): WallMoment =>
  wallMoment(dateInZone(instant, tz), minuteOfDay(instant, tz));

export const instantOfMoment = (moment: WallMoment, tz: string): Instant =>
  instantInZone(dateOfMoment(moment), minuteOfMoment(moment), tz);
