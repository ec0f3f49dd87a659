import useNow from '../../hooks/useNow';

/** The time since `startedAt`, for use inside a Text. Each tick re-renders nothing else. */
export default function ElapsedTime({ startedAt, format }) {
  const now = useNow();
  return format(Math.max(0, now - Date.parse(startedAt)) / 1000);
}
