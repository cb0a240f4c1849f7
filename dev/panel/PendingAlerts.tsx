import type { ReactNode } from 'react';
import { useObserved } from '../observable';
import { alerts } from '../services/alerts';

export function PendingAlerts(): ReactNode {
  const { pending } = useObserved(alerts);
  return (
    <section>
      <h2>Pending alerts ({pending.length})</h2>
      <ol>
        {pending.map(({ id, title, body, soundName }) => (
          <li key={id} title={`${body}\n${soundName}`}>
            <bdi>{title}</bdi>
            <small>{id}</small>
          </li>
        ))}
      </ol>
    </section>
  );
}
