import { useStore } from 'zustand';

export default function NotificationSection({ controls }) {
  const notifications = useStore(controls.store, (device) => device.notifications);
  return (
    <section aria-label="Notifications">
      <h2>Notifications</h2>
      {notifications.length === 0 && <p>None posted.</p>}
      <ul>
        {notifications.map(({ id, title, body, isOngoing }) => (
          <li key={id}>
            <strong>{title}</strong>
            <small>{body}</small>
            {!isOngoing && <button onClick={() => controls.pressNotification(id)}>Open</button>}
          </li>
        ))}
      </ul>
    </section>
  );
}
