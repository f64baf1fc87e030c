import { createContext, useContext } from 'react';
import type { ColorName } from './theme';

/** What a control sits on. Cards, sheets, headers and footers say so, and controls dress to suit. */
export type Placement = 'page' | 'card' | 'header' | 'footer' | 'sheetFooter';

export const PlacementContext = createContext<Placement>('page');

/** The colour that lifts a resting control off its ground. */
export function useRestingFill(): ColorName {
  const placement = useContext(PlacementContext);
  return placement === 'card' || placement === 'sheetFooter' ? 'fill' : 'card';
}
