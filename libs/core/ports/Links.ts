/** Links into the app, from widgets, alerts and other apps, and links out of it. */
export interface Links {
  /** The link that launched the app. */
  initial(): Promise<string | null>;
  subscribe(listener: (url: string) => void): () => void;
  open(url: string): Promise<void>;
}
