import { createContext } from 'react';

/** The height of the enclosing screen's footer, which rides on the keyboard. */
export const FooterHeightContext = createContext(0);
