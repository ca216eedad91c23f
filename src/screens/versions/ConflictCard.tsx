import { View } from 'react-native';
import { resolveConflict } from '../../data/recoveryActions';
import type { Conflict } from '../../saving/merge/merge';
import { LAYOUT } from '../../theme/layout';
import { Card } from '../../ui/Card';
import { Label } from '../../ui/Label';
import { Pill } from '../../ui/Pill';

const Side = ({ title, raw }: { title: string; raw: string }) => (
  <View>
    <Label kind="section" tone="warning">
      {title}
    </Label>
    <Label kind="data" selectable numberOfLines={12}>
      {raw}
    </Label>
  </View>
);

export function ConflictCard({ conflict }: { conflict: Conflict }) {
  return (
    <Card>
      <Side title="Yours, kept" raw={conflict.ours} />
      <Side title="Theirs" raw={conflict.theirs} />
      <View style={LAYOUT.pills}>
        <Pill label="Use theirs" onPress={() => resolveConflict(conflict, 'theirs')} />
        <Pill label="Keep both" onPress={() => resolveConflict(conflict, 'both')} />
        <Pill label="Keep mine" onPress={() => resolveConflict(conflict, 'ours')} />
      </View>
    </Card>
  );
}
