import { featureRoutes } from './featureRoutes';

export const stackScreens = featureRoutes.flatMap((routes) => routes.screens ?? []);
export const tabComponents = Object.assign({}, ...featureRoutes.map((routes) => routes.tabs));
export const featureListeners = featureRoutes.flatMap((routes) => routes.listeners ?? []);
