import * as gestureParts from './gestureParts';

// A phone has all its code at hand, so rows have their swipe from the start and are never mounted twice.
export const useGestureParts = (_wanted: boolean): typeof gestureParts | null => gestureParts;

export const preloadGestureParts = () => {};
