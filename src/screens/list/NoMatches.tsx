import { SearchXIcon } from '../../icons/glyphs';
import { clip } from '../../todotxt/display/display';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';

export function NoMatches({ query, onShowAll }: { query: string; onShowAll(): void }) {
  const text = query ? `Nothing here contains “${clip(query, 40)}”.` : 'Nothing here passes your filter.';
  return (
    <EmptyState icon={SearchXIcon} title="No matches" text={text}>
      <Button label="Show everything" onPress={onShowAll} />
    </EmptyState>
  );
}
