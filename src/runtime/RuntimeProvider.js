import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { createLauncher } from './createLauncher';
import { RuntimeContext } from './runtimeContext';

/** Renders `children` once the runtime has started, and `renderFallback` until then. */
export default function RuntimeProvider({
  services,
  renderFallback,
  children,
}) {
  const [launcher] = useState(() => createLauncher(services));
  const { runtime, error, retry } = useStore(launcher.store);

  useEffect(() => {
    launcher.start();
    return () => {
      launcher.stop();
    };
  }, [launcher]);

  if (!runtime) {
    return renderFallback({ error, retry });
  }
  return (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={runtime.queryClient}>
        {children}
      </QueryClientProvider>
    </RuntimeContext>
  );
}
