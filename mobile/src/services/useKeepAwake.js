import { useEffect } from 'react';
import { useServices } from './ServicesContext';

/** Keeps the screen on while the calling component is mounted. */
export function useKeepAwake() {
  const { keepAwake } = useServices();

  useEffect(() => {
    keepAwake.activate();
    return () => {
      keepAwake.deactivate();
    };
  }, [keepAwake]);
}
