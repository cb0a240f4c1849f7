import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { useWording } from '../localization/WordingScope';

interface Props extends ViewProps {
  /** The language's own unless given. */
  direction?: 'ltr';
}

/** Sets the direction of the layout inside it, at once: `I18nManager` would need a restart. */
export function Directed({ direction, style, ...rest }: Props): ReactNode {
  const { rtl, language } = useWording();
  const dir = direction ?? (rtl ? 'rtl' : 'ltr');
  return (
    <View
      {...rest}
      {...{ dir, lang: language }}
      style={[style, { direction: dir }]}
    />
  );
}
