import { useStore } from 'zustand';

const PERMISSION_LABELS = {
  undetermined: 'Not asked yet',
  always: 'Always',
  foregroundOnly: 'While using the app',
  approximate: 'Approximate',
  denied: 'Denied',
};

function Toggle({ label, isOn, onChange }) {
  return (
    <label>
      <input type="checkbox" checked={isOn} onChange={(event) => onChange(event.target.checked)} />
      {label}
    </label>
  );
}

export default function PhoneSection({ controls, onRestart }) {
  const device = useStore(controls.store);
  return (
    <section>
      <h2>Phone</h2>
      <div className="panel-row">
        <Toggle
          label="Network"
          isOn={device.isNetworkConnected}
          onChange={controls.setNetworkConnected}
        />
        <Toggle label="GPS" isOn={device.isGpsEnabled} onChange={controls.setGpsEnabled} />
        <Toggle
          label="App in foreground"
          isOn={device.isForeground}
          onChange={controls.setForeground}
        />
        <Toggle
          label="Battery optimization"
          isOn={device.isBatteryOptimized}
          onChange={controls.setBatteryOptimized}
        />
      </div>
      <div className="panel-row">
        <label>
          Location permission
          <select
            value={device.locationPermission}
            onChange={(event) => controls.setLocationPermission(event.target.value)}
          >
            {Object.entries(PERMISSION_LABELS).map(([value, label]) => (
              <option key={value} value={value}>
                {label}
              </option>
            ))}
          </select>
        </label>
        <button onClick={onRestart}>Restart app</button>
      </div>
      {device.openedUrls.length > 0 && <p>Last link opened: {device.openedUrls.at(-1)}</p>}
    </section>
  );
}
