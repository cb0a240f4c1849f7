import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { Copy } from '../../../libs/components';
import { toRadians } from '../../../libs/core/rules/geo';
import { layout } from '../../../libs/styles/metrics';
import { usePalette } from '../../../libs/styles/PaletteScope';

const CARDINALS = ['north', 'east', 'south', 'west'] as const;
const KAABA_BLACK = '#15171A';

const TICKS = Array.from({ length: 72 }, (_, index) => {
  const angle = toRadians(index * 5);
  const at = (radius: number): string =>
    `${(radius * Math.sin(angle)).toFixed(1)} ${(
      -radius * Math.cos(angle)
    ).toFixed(1)}`;
  return `M${at(92)}L${at(index % 6 === 0 ? 84 : 88.5)}`;
}).join('');

function Face({ bearing }: { bearing: number }): ReactNode {
  const { t } = useTranslation();
  const { card, accent, outline, tint, sun, onHero } = usePalette();
  return (
    <>
      <Svg width="100%" height="100%" viewBox="-100 -100 200 200">
        <Circle r={98} fill={card} stroke={accent} strokeWidth={1.8} />
        <Circle r={58} fill={tint} />
        <Path
          d={TICKS}
          stroke={outline}
          strokeWidth={0.8}
          strokeLinecap="round"
        />
        <G transform={`rotate(${bearing})`}>
          <Path
            d="M0-33L10 16L0 9L-10 16Z"
            fill={accent}
            stroke={accent}
            strokeWidth={2}
            strokeLinejoin="round"
          />
          <Rect
            x={-8}
            y={-54}
            width={16}
            height={16}
            rx={2}
            fill={KAABA_BLACK}
            stroke={onHero}
            strokeWidth={0.8}
          />
          <Path d="M-7.6-50.5h15.2v2h-15.2zM2-44.5h3v6h-3z" fill={sun} />
        </G>
      </Svg>
      {CARDINALS.map((point, index) => (
        <View
          key={point}
          style={[
            layout.overlay,
            styles.cardinal,
            { transform: [{ rotate: `${index * 90}deg` }] },
          ]}
        >
          <Copy
            variant="fixed"
            tone={index === 0 ? 'red' : 'muted'}
            style={{ transform: [{ rotate: `${-index * 90}deg` }] }}
          >
            {t(`qibla.cardinals.${point}`)}
          </Copy>
        </View>
      ))}
    </>
  );
}

export const DialFace = memo(Face);

const styles = StyleSheet.create({
  cardinal: { alignItems: 'center', paddingTop: '9.5%' },
});
