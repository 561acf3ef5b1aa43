import { useCallback, useEffect, useRef } from 'react';
import { AppState } from 'react-native';
import { useServices } from './ServicesContext';

const EVENT_NAMES_BY_SCREEN = {
  Checkout: 'checkout_viewed',
  CoachProfile: 'coach_viewed',
  CourtDetail: 'court_viewed',
  EventDetail: 'event_viewed',
  MatchDetail: 'match_viewed',
  Rankings: 'rankings_viewed',
};

/**
 * Counts app openings and screen views, and sends the totals when the app leaves the foreground.
 * Returns the function to call with each newly focused route.
 */
export function useUsageCounts() {
  const { httpClient } = useServices();
  const counts = useRef({ app_opened: 1 });
  const lastRouteKey = useRef(null);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') {
        counts.current.app_opened = 1;
      } else if (appState === 'background') {
        // The bare client adds no session token. A failed batch is dropped.
        httpClient.post('/api/analytics', { counts: counts.current }).catch(() => {});
        counts.current = {};
      }
    });
    return () => subscription.remove();
  }, [httpClient]);

  return useCallback((route) => {
    const eventName = EVENT_NAMES_BY_SCREEN[route.name];
    if (eventName && route.key !== lastRouteKey.current) {
      counts.current[eventName] = (counts.current[eventName] ?? 0) + 1;
    }
    lastRouteKey.current = route.key;
  }, []);
}
