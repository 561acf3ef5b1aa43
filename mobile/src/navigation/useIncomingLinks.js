import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { useServices } from '../services/ServicesContext';
import { linkReceived } from '../store/pendingLinkSlice';
import { getLinkPath } from './links';

/** Queues the URL that launched the app, and each later one, as a pending link. */
export function useIncomingLinks() {
  const dispatch = useDispatch();
  const { config, deepLinks } = useServices();

  useEffect(() => {
    function handleUrl(url) {
      const path = getLinkPath(url, config.apiUrl);
      if (path) {
        dispatch(linkReceived(path));
      }
    }
    deepLinks.getInitialUrl().then(handleUrl);
    return deepLinks.subscribe(handleUrl);
  }, [config, deepLinks, dispatch]);
}
