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
        <View style={styles.aside}>
          <Copy variant="small" tone="muted" headingLevel={2}>
            {heading}
          </Copy>
        </View>
      )}
      {children}
      {footnote && (
        <View style={styles.aside}>
          <Copy variant="caption" tone="muted">
            {footnote}
          </Copy>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 8 },
  headed: { marginTop: 8 },
  aside: { paddingHorizontal: 8 },
});
