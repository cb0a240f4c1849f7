import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { SECOND_MS } from '../common/constants/durations';
import type { Instant } from '../common/types/time';
import { useNow } from '../core/hooks/useNow';
import { useWording } from '../localization/WordingScope';
import type { TypeVariant } from '../styles/typeScale';
import { Copy, type Tone } from './Copy';

interface Props {
  until: Instant;
  variant: TypeVariant;
  tone: Tone;
}

/**
 * The only part of a screen that redraws each second. A screen reader gets it
 * in whole minutes, and only when it asks.
 */
export function Countdown({ until, variant, tone }: Props): ReactNode {
  const { t, format } = useWording();
  const seconds = useNow(now =>
    Math.max(0, Math.ceil((until - now) / SECOND_MS)),
  );
  const minutes = Math.ceil(seconds / 60);
  const spoken = useMemo(
    () => t('today.timeLeft', { duration: format.duration(minutes) }),
    [t, format, minutes],
  );
  return (
    <View accessible role="timer" aria-label={spoken}>
      <View aria-hidden>
        <Copy variant={variant} tone={tone} tabular>
          {format.countdown(seconds)}
        </Copy>
      </View>
    </View>
  );
}
