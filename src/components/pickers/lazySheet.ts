import { lazyModule } from '../../ui/lazyModule';

export const [useSheetPart, preloadSheetPart] = lazyModule(() => import('./OpenSheet'));
