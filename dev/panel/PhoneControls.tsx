import type { ReactNode } from 'react';
import type { KeyValueStore } from '../../libs/core/ports/KeyValueStore';
import { useObserved } from '../observable';
import { pretendPhone, SWITCHES, type SwitchName } from '../pretendPhone';
import { tapTasbihWidget } from '../services/sharedStore';

export function PhoneControls({
  storage,
  onChange,
}: {
  storage: KeyValueStore;
  onChange(): void;
}): ReactNode {
  const phone = useObserved(pretendPhone);

  const renderSwitch = (name: SwitchName, label: string): ReactNode => (
    <label>
      {label}
      <select
        value={phone[name]}
        onChange={({ target }) => {
          pretendPhone.set({ [name]: target.value });
          onChange();
        }}
      >
        {SWITCHES[name].map(option => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );

  function tapWidget(): void {
    tapTasbihWidget();
    onChange();
  }

  async function reinstall(): Promise<void> {
    pretendPhone.set({ storage: 'working' });
    await storage.clear();
    localStorage.clear();
    sessionStorage.clear();
    window.location.assign('/');
  }

  return (
    <section>
      <h2>Permissions</h2>
      {renderSwitch('notifications', 'Notifications, once asked')}
      {renderSwitch('exactAlarms', 'Exact alarms')}
      {renderSwitch('location', 'GPS')}
      {phone.location === 'the point below' && (
        <label>
          Point
          <input
            type="text"
            value={phone.point}
            onChange={({ target }) => pretendPhone.set({ point: target.value })}
          />
        </label>
      )}
      <details>
        <summary>The rest of the phone</summary>
        {renderSwitch('platform', 'Platform')}
        {renderSwitch('textSize', 'Text size, %')}
        {renderSwitch('channel', 'Alert channel')}
        {renderSwitch('battery', 'Battery')}
        {renderSwitch('compass', 'Compass')}
        <label>
          Magnetic heading, {phone.heading}°
          <input
            type="range"
            max={359}
            value={phone.heading}
            onChange={({ target }) =>
              pretendPhone.set({ heading: target.valueAsNumber })
            }
          />
        </label>
        {renderSwitch('premium', 'Subscription')}
        {renderSwitch('purchase', 'Next purchase')}
        {renderSwitch('storage', 'Storage')}
        <button onClick={tapWidget}>Tap the counting widget</button>
        <button onClick={reinstall}>Reinstall</button>
      </details>
    </section>
  );
}
