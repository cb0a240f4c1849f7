import type { Instant } from '../../common/types/time';

export const newId = (now: Instant): string =>
  `${now.toString(36)}-${Math.random().toString(36).slice(2, 8)}`;
