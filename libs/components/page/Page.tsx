import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { PAGE_SCROLL, PageFrame, type PageProps } from './PageFrame';

export function Page({ children, ...frame }: PageProps): ReactNode {
  return (
    <PageFrame {...frame}>
      <ScrollView {...PAGE_SCROLL}>{children}</ScrollView>
    </PageFrame>
  );
}
