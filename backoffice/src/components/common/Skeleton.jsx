export default function Skeleton({ subject, rowCount = 6 }) {
  return (
    <div role="status" className="flex-1 space-y-3 overflow-hidden p-5">
      <span className="sr-only">Loading {subject}</span>
      {Array.from({ length: rowCount }, (_, index) => (
        <div
          key={index}
          className="h-10 rounded-xl bg-surfaceControl/70 motion-safe:animate-pulse"
        />
      ))}
    </div>
  );
}
