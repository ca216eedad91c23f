import { useEffect, useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { explain } from '../data/problems';
import { TriangleAlertIcon } from '../icons/glyphs';
import { LAYOUT } from '../theme/layout';
import { usePalette } from '../theme/usePalette';
import { EmptyState } from '../ui/EmptyState';
import { useInView } from '../ui/inView';

const SLOW_MS = 400;

/** Stands in for what is being read: nothing while that is quick, then a spinner, or why it failed. */
export function Reading({ error }: { error?: unknown }) {
  const { accent } = usePalette();
  const inView = useInView();
  const [slow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), SLOW_MS);
    return () => clearTimeout(timer);
  }, []);
  if (error) {
    const { cause, advice } = explain(error);
    return <EmptyState icon={TriangleAlertIcon} tone="warning" title={cause} text={advice} />;
  }
  return slow && inView ? (
    <ActivityIndicator aria-label="Loading" color={accent} style={LAYOUT.fill} />
  ) : null;
}
