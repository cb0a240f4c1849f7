import type { Instant } from '../types/time';

export const timestamp = (instant: Instant): string =>
  new Date(instant).toISOString();
