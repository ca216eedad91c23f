import { createContext, useContext } from 'react';
import { paletteOf } from './palette';

export const PaletteContext = createContext(paletteOf('cobalt', 'light'));

export const usePalette = () => useContext(PaletteContext);
