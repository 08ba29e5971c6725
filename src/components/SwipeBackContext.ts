import { createContext } from 'react';

/** Turns iOS's back swipe on or off for the enclosing `Screen`. Elsewhere there is no swipe, and it does nothing. */
export const SwipeBackContext = createContext<(isEnabled: boolean) => void>(() => {});
