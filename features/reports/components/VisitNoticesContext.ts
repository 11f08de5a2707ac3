import { createContext, type ReactNode } from 'react';

/** Banners of other features that the inspector should see before a visit, such as a low balance. */
export const VisitNoticesContext = createContext<ReactNode>(null);
