import type { PropsWithChildren } from 'react';
import { usePalette } from '../theme/usePalette';

/** In a browser, Animated renders at every frame. These use the animations in index.html. */
export const Spring = ({ children }: PropsWithChildren) => <span className="box springs">{children}</span>;

export const Flash = () => <span className="flashes" style={{ background: usePalette().accentTint }} />;
