import { createContext, useContext } from 'react';

export const OpenDrawerContext = createContext(() => {});

export const useOpenDrawer = (): (() => void) => useContext(OpenDrawerContext);
