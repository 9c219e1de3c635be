// The sheet's animation libraries would be a third of the web bundle, so they load apart from it.
export const loadAdjustSheet = () => import('./AdjustSheet');
