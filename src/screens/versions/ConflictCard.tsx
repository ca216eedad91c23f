import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Label } from '../../components/Label';
import { Pill } from '../../components/Pill';
import { resolveConflict } from '../../data/recoveryActions';
import type { Conflict } from '../../saving/merge';
import { LAYOUT } from '../../theme/layout';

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
