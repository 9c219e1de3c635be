import { AdjustSheet } from './AdjustSheet';

export const loadAdjustSheet = async () => ({ AdjustSheet });
