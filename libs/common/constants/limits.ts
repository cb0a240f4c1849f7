/** In characters as a reader counts them. */
export const TEXT_LIMITS = {
  intention: 500,
  reflection: 5000,
  gratitude: 200,
  fastNote: 200,
  counterLabel: 60,
} as const;

export const MAX_GRATITUDE_LINES = 3;

export interface NumberRange {
  min: number;
  max: number;
}

export const FAST_GOAL_RANGE: NumberRange = { min: 1, max: 366 };
export const OWED_FASTS_RANGE: NumberRange = { min: 0, max: 3000 };
export const SUHOOR_LEAD_RANGE: NumberRange = { min: 10, max: 120 };
export const COUNTER_TARGET_RANGE: NumberRange = { min: 1, max: 100000 };

export const MAX_BACKUP_MEGABYTES = 100;
