import { isInTrouble } from '../data/saveStatus';
import { CloudOffIcon, FileTextIcon, TriangleAlertIcon } from '../icons/glyphs';
import type { ListState } from '../lists/openList';

export const listIcon = (list: ListState) =>
  list.status.kind === 'offline' ? CloudOffIcon : isInTrouble(list) ? TriangleAlertIcon : FileTextIcon;
