import { createContext } from 'react';

import type { View } from 'react-native';

/** Scrolls the page to one of its views. Null outside a scrolling page. */
export const RevealContext = createContext<((view: View) => void) | null>(null);
