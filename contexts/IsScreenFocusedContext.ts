import { createContext } from 'react';

/** False inside a screen that another screen or tab covers. True outside any screen. */
export const IsScreenFocusedContext = createContext(true);
