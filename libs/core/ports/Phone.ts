/** The phone's own settings. They can change whenever the app is not in front. */
export interface PhoneFacts {
  platform: 'ios' | 'android';
  /** ISO 639-1 codes, most preferred first. */
  languages: string[];
  country?: string;
  tz: string;
  uses24HourClock: boolean;
  prefersDark: boolean;
  textScale: number;
}

export interface Phone {
  facts(): PhoneFacts;
  isFontLoaded(postScriptName: string): Promise<boolean>;
  haptic(kind: 'tick' | 'success' | 'heavy'): void;
}
