import Brand from '../layout/Brand';

/** The brand above centered content, for states that have no sidebar. */
export default function SplashLayout({ children }) {
  return (
    <main className="flex min-h-screen flex-col items-center justify-center gap-6">
      <title>Amberline Dispatch</title>
      <h1 className="sr-only">Amberline Dispatch</h1>
      <Brand />
      <div>{children}</div>
    </main>
  );
}
