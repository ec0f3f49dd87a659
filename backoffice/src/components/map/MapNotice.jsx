export default function MapNotice({ children }) {
  return (
    <p className="pointer-events-none absolute left-3 top-3 max-w-[calc(100%-72px)] rounded-card border bg-surfaceRaised px-4 py-2 text-[14px] text-textSecondary">
      {children}
    </p>
  );
}
