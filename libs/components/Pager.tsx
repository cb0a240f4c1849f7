import type { ReactNode } from 'react';
import { View } from 'react-native';
import { layout } from '../styles/metrics';
import { Copy } from './Copy';
import { IconButton } from './IconButton';
import { useChangeAnnouncement } from './useAnnouncement';

interface Props {
  title: string;
  caption?: string;
  previousLabel: string;
  nextLabel: string;
  atEnd?: boolean;
  onStep(direction: -1 | 1): void;
}

export function Pager({
  title,
  caption,
  previousLabel,
  nextLabel,
  atEnd,
  onStep,
}: Props): ReactNode {
  useChangeAnnouncement(title);
  return (
    <View style={layout.tightRow}>
      <IconButton
        icon="chevron-left"
        tone="accent"
        ground="tint"
        label={previousLabel}
        onPress={() => onStep(-1)}
      />
      <View style={layout.fill}>
        <Copy variant="heading" align="center" headingLevel={2}>
          {title}
        </Copy>
        {caption && (
          <Copy variant="caption" tone="muted" align="center">
            {caption}
          </Copy>
        )}
      </View>
      <IconButton
        icon="chevron-right"
        tone="accent"
        ground="tint"
        label={nextLabel}
        disabled={atEnd}
        onPress={() => onStep(1)}
      />
    </View>
  );
}
