import { memo, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { Copy, Hairline, Icon, Panel, Ring } from '../../../../libs/components';
import type { Zikr } from '../../../../libs/content/azkar/azkar';
import { byId } from '../../../../libs/content/byId';
import type { DuaaReader } from '../../../../libs/content/duaas/duaaReader';
import { DUAAS } from '../../../../libs/content/duaas/duaas';
import { useServices } from '../../../../libs/core/hooks/useServices';
import { useWording } from '../../../../libs/localization/WordingScope';
import { layout } from '../../../../libs/styles/metrics';
import { DuaaWords } from '../duaas/DuaaWords';

interface TextProps {
  zikr: Zikr;
  reader: DuaaReader;
}

function Texts({ zikr, reader }: TextProps): ReactNode {
  const duaa = byId(DUAAS, zikr.duaaId);
  const meaning = reader.meaningOf(duaa);
  return (
    <>
      <DuaaWords duaa={duaa} quran={reader.quran} />
      {meaning !== '' && <Copy>{meaning}</Copy>}
    </>
  );
}

const ZikrTexts = memo(Texts);

interface Props extends TextProps {
  left: number;
  onSay(): void;
}

export function ZikrCard({ zikr, reader, left, onSay }: Props): ReactNode {
  const { t, format } = useWording();
  const { phone } = useServices();
  const describe = (count: number): string =>
    count > 0 ? t('azkar.left', { count }) : t('azkar.said');

  function say(): void {
    if (left > 0) {
      onSay();
      phone.haptic(left === 1 ? 'success' : 'tick');
      AccessibilityInfo.announceForAccessibility(describe(left - 1));
    }
  }

  return (
    <Panel ground={left > 0 ? 'card' : 'tint'} onPress={say}>
      <ZikrTexts zikr={zikr} reader={reader} />
      <Hairline />
      <View style={layout.row}>
        <View style={layout.fill}>
          <Copy variant="label" tone="accent">
            {describe(left)}
          </Copy>
          <Copy variant="caption" tone="muted">
            {format.digits(reader.texts.source(zikr.source))}
          </Copy>
        </View>
        <View aria-hidden>
          <Ring size={48} share={1 - left / zikr.times}>
            {left > 0 ? (
              <Copy variant="fixed">{format.number(left)}</Copy>
            ) : (
              <Icon name="check" />
            )}
          </Ring>
        </View>
      </View>
    </Panel>
  );
}
