import { createContext } from 'react';

/** True while a dialog covers the screen. */
export const DialogVisibilityContext = createContext(false);
