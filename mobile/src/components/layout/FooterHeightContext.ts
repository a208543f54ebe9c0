import { createContext } from 'react';

type FooterHeightState = { footerHeight: number; setFooterHeight: (height: number) => void };

/** Passes the measured height of `Footer` to its sibling `ScrollBody`, which keeps the focused field above it. */
export const FooterHeightContext = createContext<FooterHeightState>({ footerHeight: 0, setFooterHeight: () => {} });
