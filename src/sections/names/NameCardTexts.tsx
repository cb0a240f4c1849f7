import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { NameCard } from '../../../libs/common/types/sharedStore';
import { Copy, Hairline } from '../../../libs/components';

export function NameCardTexts({ card }: { card: NameCard }): ReactNode {
  const { arabic, transliteration, meaning, line } = card;
  return (
    <>
      <View>
        <Copy arabic variant="display" tone="accent" align="center">
          {arabic}
        </Copy>
        {transliteration !== '' && (
          <Copy variant="caption" tone="muted" align="center">
            {transliteration}
          </Copy>
        )}
        <Copy variant="heading" align="center">
          {meaning}
        </Copy>
      </View>
      <Hairline />
      <Copy tone="muted" align="center">
        {line}
      </Copy>
    </>
  );
}
