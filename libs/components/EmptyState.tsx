import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout, RADII } from '../styles/metrics';
import { Copy } from './Copy';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Panel } from './Panel';

interface Props {
  icon: IconName;
  title: string;
  body: string;
  /** What to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, body, children }: Props): ReactNode {
  return (
    <Panel style={styles.card}>
      <View style={layout.centre}>
        <IconBadge icon={icon} size={56} />
      </View>
      <Copy variant="headline" align="center" headingLevel={2}>
        {title}
      </Copy>
      <Copy tone="muted" align="center">
        {body}
      </Copy>
      {children}
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { padding: 24, borderRadius: RADII.hero },
});
