import type { ReactNode } from 'react';
import { StyleSheet, View, type PressableProps } from 'react-native';
import { GUTTER, layout } from '../styles/metrics';
import { useLargeText } from '../styles/PaletteScope';
import type { Hue } from '../styles/palettes';
import { Copy } from './Copy';
import { Icon, type IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Tap } from './Tap';

export interface RowTexts {
  title: string;
  caption?: string;
  icon?: IconName;
}

interface Props
  extends RowTexts,
    Pick<PressableProps, 'role' | 'aria-checked' | 'accessible' | 'tabIndex'> {
  /** A hub's row has a large badge, filled with this. */
  hue?: Hue;
  value?: string;
  /** Takes the place of the icon. */
  leading?: ReactNode;
  /** Takes the place of the chevron. */
  trailing?: ReactNode;
  onPress?(): void;
}

export function ListRow({
  title,
  caption,
  icon,
  hue,
  value,
  leading,
  trailing,
  onPress,
  ...access
}: Props): ReactNode {
  const Frame = onPress ? Tap : View;
  const largeText = useLargeText();
  return (
    <Frame
      {...access}
      {...(onPress && { onPress: () => onPress() })}
      style={[layout.row, styles.row]}
    >
      {leading}
      {icon && !largeText && (
        <IconBadge icon={icon} hue={hue} solid={!!hue} size={hue ? 44 : 32} />
      )}
      <View style={[layout.fill, layout.spread]}>
        <View style={layout.shrink}>
          <Copy variant="label">{title}</Copy>
          {!!caption && (
            <Copy variant="caption" tone="muted">
              {caption}
            </Copy>
          )}
        </View>
        {!!value && (
          <Copy variant="small" tone="accent" style={layout.shrink}>
            {value}
          </Copy>
        )}
      </View>
      {trailing ?? (onPress && <Icon name="chevron-right" tone="outline" />)}
    </Frame>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 56, paddingHorizontal: GUTTER, paddingVertical: 11 },
});
