import type { ReactNode } from 'react';
import { Copy } from './Copy';
import { useAnnouncement } from './useAnnouncement';

export function FaultText({ children }: { children: string }): ReactNode {
  useAnnouncement(children);
  return (
    <Copy role="alert" variant="caption" tone="red">
      {children}
    </Copy>
  );
}
