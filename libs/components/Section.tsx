import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Copy } from './Copy';

export interface SectionProps {
  children: ReactNode;
  heading?: string;
  footnote?: string;
}

export function Section({
  children,
  heading,
  footnote,
}: SectionProps): ReactNode {
  return (
    <View style={[styles.section, !!heading && styles.headed]}>
      {heading && (
        <Copy
          variant="small"
          tone="muted"
          headingLevel={2}
          style={styles.aside}
        >
          {heading}
        </Copy>
      )}
      {children}
      {footnote && (
        <Copy variant="caption" tone="muted" style={styles.aside}>
          {footnote}
        </Copy>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 8 },
  headed: { marginTop: 8 },
  aside: { paddingHorizontal: 8 },
});
