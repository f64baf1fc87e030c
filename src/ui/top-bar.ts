import { createContext } from 'react';

/** The height of a bar above every screen, which has taken the status bar's room. Null without one. */
export const TopBarHeightContext = createContext<number | null>(null);
