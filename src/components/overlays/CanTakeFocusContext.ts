import { createContext } from 'react';

/**
 * False inside an overlay until its entry transition ends. Before that, a screen reader cannot
 * focus its content, and Android shows no keyboard because the overlay's window has no focus.
 */
export const CanTakeFocusContext = createContext(true);
