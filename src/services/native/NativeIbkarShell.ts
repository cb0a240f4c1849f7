import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Replaces `<name>.json` in the shared store atomically, then redraws the widgets that read it. */
  writeShared(name: string, json: string): Promise<void>;
  /** The text of `<name>.json`, or null if there is none. */
  readShared(name: string): Promise<string | null>;
  /** Empties the shared store and redraws every widget. */
  clearShared(): Promise<void>;
  isFontLoaded(postScriptName: string): Promise<boolean>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('IbkarShell');
