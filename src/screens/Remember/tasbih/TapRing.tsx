import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import type { TasbihCounter } from '../../../../libs/common/records/remembrance';
import { Copy, Panel, Ring, Tap } from '../../../../libs/components';
import { useServices } from '../../../../libs/core/hooks/useServices';
import { ringShare } from '../../../../libs/core/rules/tasbih';
import { spokenLabel } from '../../../../libs/localization/spokenLabel';
import { useWording } from '../../../../libs/localization/WordingScope';
import { changeCounter } from '../../../../libs/redux/actions/tasbih';
import { useAppDispatch } from '../../../../libs/redux/hooks/useStore';
import { layout, RADII } from '../../../../libs/styles/metrics';

export function TapRing({ counter }: { counter: TasbihCounter }): ReactNode {
  const { t, format } = useWording();
  const { phone } = useServices();
  const dispatch = useAppDispatch();
  const { label, count, target } = counter;
  const goal = target !== null && t('tasbih.ofTarget', { target });

  // Counts from the store's value and not from this frame's, so no quick tap is lost.
  function addOne(latest: TasbihCounter): TasbihCounter {
    const next = { ...latest, count: latest.count + 1 };
    phone.haptic(ringShare(next) === 1 ? 'success' : 'tick');
    AccessibilityInfo.announceForAccessibility(format.number(next.count));
    return next;
  }

  return (
    <Panel flush style={styles.card}>
      <Tap
        aria-label={spokenLabel([
          t('tasbih.count'),
          label,
          format.number(count),
          goal,
        ])}
        onPress={() => dispatch(changeCounter(addOne))}
        style={[layout.centre, styles.area]}
      >
        {label !== '' && (
          <Copy variant="headline" align="center">
            {label}
          </Copy>
        )}
        <Ring size={240} share={ringShare(counter)}>
          <Copy variant="countdown" tabular>
            {format.number(count)}
          </Copy>
          {goal && (
            <Copy variant="fixed" tone="muted">
              {goal}
            </Copy>
          )}
        </Ring>
        <Copy variant="caption" tone="muted" align="center">
          {t('tasbih.tapAnywhere')}
        </Copy>
      </Tap>
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.hero },
  area: {
    paddingHorizontal: 16,
    paddingVertical: 32,
    gap: 18,
    userSelect: 'none',
  },
});
