import { createContext, useContext, useState } from 'react';

/** False for a screen that is mounted behind another. */
export const InViewContext = createContext(true);

export const useInView = () => useContext(InViewContext);

/** A screen that is out of view keeps what it last showed, and costs nothing. */
export function useWhileInView<T>(value: T): T {
  const [shown, setShown] = useState(value);
  const inView = useInView();
  if (inView && shown !== value) setShown(value);
  return inView ? value : shown;
}
