import type { ReactNode } from 'react';
import { Animated, View } from 'react-native';
import {
  Directed,
  Icon,
  IconBadge,
  useEasedValue,
  useWidth,
} from '../../../libs/components';
import { layout } from '../../../libs/styles/metrics';
import { DialFace } from './DialFace';

const LARGEST = 340;

interface Props {
  heading: number;
  bearing: number;
  aligned: boolean;
}

/** East is east in every language, so the dial is never mirrored. */
export function Dial({ heading, bearing, aligned }: Props): ReactNode {
  const [width, onLayout] = useWidth();
  const size = Math.min(width, LARGEST);
  const rotate = useEasedValue(heading).interpolate({
    inputRange: [0, 360],
    outputRange: ['0deg', '-360deg'],
  });
  return (
    <Directed
      direction="ltr"
      aria-hidden
      onLayout={onLayout}
      style={layout.centre}
    >
      <Icon
        name="triangle-down"
        size={18}
        tone={aligned ? 'accent' : 'outline'}
      />
      <View>
        <Animated.View
          testID="dial"
          style={{ width: size, height: size, transform: [{ rotate }] }}
        >
          <DialFace bearing={bearing} />
        </Animated.View>
        {aligned && (
          <View style={[layout.overlay, layout.centre]}>
            <IconBadge solid icon="check-bold" size={52} />
          </View>
        )}
      </View>
    </Directed>
  );
}
