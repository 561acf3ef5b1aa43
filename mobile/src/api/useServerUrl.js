import { useCallback } from 'react';
import { useServices } from '../services/ServicesContext';

/** Returns a function that resolves a server path, such as `/uploads/a.jpg`, to an absolute URL. */
export function useServerUrl() {
  const { apiUrl } = useServices().config;
  return useCallback((path) => (path?.startsWith('/') ? `${apiUrl}${path}` : path), [apiUrl]);
}
