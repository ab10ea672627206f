import { createContext } from 'react';

/** The system's text size, so that each Text needs no subscription of its own. */
export const FontScaleContext = createContext(1);
