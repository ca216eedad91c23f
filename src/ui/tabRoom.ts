import { createContext, useContext } from 'react';
import { textScale } from '../theme/type';

/** What fits across a tab: rows on several lines, rows on one, or those and a calendar beside them. */
export type TabRoom = 'narrow' | 'wide' | 'twoColumns';

const WIDE_FROM = 600;
const TWO_COLUMNS_FROM = 960;

export function roomAcross(width: number): TabRoom {
  const forText = width / textScale();
  return forText >= TWO_COLUMNS_FROM ? 'twoColumns' : forText >= WIDE_FROM ? 'wide' : 'narrow';
}

export const TabRoomContext = createContext<TabRoom>('narrow');

export const useTabRoom = () => useContext(TabRoomContext);
