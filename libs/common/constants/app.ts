export const APP_VERSION = '1.0.0';

export const LINK_PREFIX = 'ibkar://';

export const PLAN_IDS = {
  monthly: 'app.ibkar.premium.monthly',
  yearly: 'app.ibkar.premium.yearly',
} as const;
