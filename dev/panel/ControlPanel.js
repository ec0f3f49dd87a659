import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { colors } from '../../src/styles/tokens';
import { phoneFrameUrl } from '../previewSettings';
import './panel.css';
import PanelSections from './PanelSections';

const queryClient = new QueryClient({
  defaultOptions: { queries: { networkMode: 'always' }, mutations: { networkMode: 'always' } },
});
const colorVariables = Object.fromEntries(
  Object.entries(colors).map(([name, value]) => [`--${name}`, value]),
);

export default function ControlPanel() {
  const frameRef = useRef(null);
  const [phone, setPhone] = useState(null);

  useEffect(() => {
    const handlePhoneStart = (event) => setPhone(event.detail);
    window.addEventListener('phonestart', handlePhoneStart);
    return () => window.removeEventListener('phonestart', handlePhoneStart);
  }, []);

  return (
    <QueryClientProvider client={queryClient}>
      <main className="preview" style={colorVariables}>
        <iframe
          ref={frameRef}
          className="preview-phone"
          title="Amberline Driver"
          src={phoneFrameUrl}
        />
        <aside className="panel" aria-label="Control panel">
          <h1>Amberline preview</h1>
          {phone ? (
            <PanelSections
              {...phone}
              onRestart={() => frameRef.current.contentWindow.location.reload()}
            />
          ) : (
            <p>Loading the app…</p>
          )}
        </aside>
      </main>
    </QueryClientProvider>
  );
}
