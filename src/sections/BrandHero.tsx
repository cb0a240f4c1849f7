import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppMark, Copy, Hero } from '../../libs/components';
import { layout } from '../../libs/styles/metrics';

interface Props {
  title: string;
  text: string;
  headingLevel: 1 | 2;
}

export function BrandHero({ title, text, headingLevel }: Props): ReactNode {
  return (
    <Hero>
      <View style={layout.row}>
        <AppMark size={52} />
        <Copy
          variant="title"
          tone="onHero"
          headingLevel={headingLevel}
          style={layout.fill}
        >
          {title}
        </Copy>
      </View>
      <Copy tone="onHero">{text}</Copy>
    </Hero>
  );
}
