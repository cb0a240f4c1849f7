import type { ReactNode } from 'react';
import type { Services } from '../../libs/core/ports/Services';
import { useObserved } from '../observable';
import { banner, showBanner } from '../services/banner';
import { ClockControls } from './ClockControls';
import { PendingAlerts } from './PendingAlerts';
import { PhoneControls } from './PhoneControls';

export interface ToolsProps {
  services: Services;
  /** As when the user comes back to the app from the phone's settings. */
  onReturn(): void;
}

export function Tools(props: ToolsProps): ReactNode {
  const { shown } = useObserved(banner);
  return (
    <>
      <div role="status">
        {shown && (
          <button
            className="banner"
            dir="auto"
            onClick={() => showBanner(null)}
          >
            <strong>{shown.title}</strong>
            <span>{shown.body}</span>
          </button>
        )}
      </div>
      <aside className="panel" aria-label="Preview controls">
        <ClockControls clock={props.services.clock} onChange={props.onReturn} />
        <PhoneControls
          storage={props.services.storage}
          onChange={props.onReturn}
        />
        <PendingAlerts />
      </aside>
    </>
  );
}
