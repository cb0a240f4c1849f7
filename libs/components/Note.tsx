import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../styles/metrics';
import { useLargeText } from '../styles/PaletteScope';
import { Copy } from './Copy';
import { Icon, type IconName } from './Icon';
import { Panel } from './Panel';
import { Tap } from './Tap';
import { useAnnouncement } from './useAnnouncement';

const KINDS = {
  info: { ground: 'tint', tone: 'accent', icon: 'information-outline' },
  done: { ground: 'tint', tone: 'accent', icon: 'check-circle-outline' },
  attention: { ground: 'goldTint', tone: 'gold', icon: 'alert-circle-outline' },
  failure: { ground: 'goldTint', tone: 'gold', icon: 'alert-circle-outline' },
} as const;

export interface NoteAction {
  label: string;
  onPress(): void;
}

interface Props {
  text: string;
  /** `done` and `failure` answer something the user did, so a screen reader says them at once. */
  kind?: keyof typeof KINDS;
  icon?: IconName;
  actions?: NoteAction[];
}

export function Note({
  text,
  kind = 'info',
  icon,
  actions = [],
}: Props): ReactNode {
  const { ground, tone, icon: usualIcon } = KINDS[kind];
  const largeText = useLargeText();
  useAnnouncement((kind === 'done' || kind === 'failure') && text);
  return (
    <Panel flush ground={ground}>
      <View style={[layout.row, styles.message]}>
        {!largeText && <Icon name={icon ?? usualIcon} tone={tone} />}
        <Copy
          variant="caption"
          role={kind === 'failure' ? 'alert' : undefined}
          style={layout.fill}
        >
          {text}
        </Copy>
      </View>
      {actions.length > 0 && (
        <View style={styles.actions}>
          {actions.map(({ label, onPress }) => (
            <Tap
              key={label}
              onPress={() => onPress()}
              style={[layout.centre, styles.action]}
            >
              <Copy variant="small" tone={tone}>
                {label}
              </Copy>
            </Tap>
          ))}
        </View>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  message: { paddingHorizontal: 14, paddingVertical: 12 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    marginTop: -12,
    paddingHorizontal: 6,
  },
  action: { flexShrink: 1, paddingHorizontal: 10 },
});
