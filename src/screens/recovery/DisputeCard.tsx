import { View } from 'react-native';
import { answerDispute } from '../../data/actions/recoveryActions';
import { clip } from '../../lib/text';
import { LAYOUT } from '../../theme/layout';
import type { Dispute } from '../../todotxt/commands/command';
import { mergeLine } from '../../todotxt/line/lineMerge';
import { withLineBreaks } from '../../todotxt/line/typing';
import { Card } from '../../ui/Card';
import { Label } from '../../ui/Label';
import { Pill } from '../../ui/Pill';

const Side = ({ title, raw }: { title: string; raw: string }) => (
  <View>
    <Label kind="section" tone="warning">
      {title}
    </Label>
    <Label kind="data" selectable numberOfLines={12}>
      {withLineBreaks(clip(raw, 2000))}
    </Label>
  </View>
);

export function DisputeCard({ dispute }: { dispute: Dispute }) {
  const { base, ours, theirs, lookalike } = dispute;
  const canCombine = lookalike && !mergeLine(base, ours.raw, theirs).conflict;
  return (
    <Card>
      {lookalike && <Label kind="task">Are these the same task?</Label>}
      <Side title={lookalike ? 'Yours' : 'Yours, kept'} raw={ours.raw} />
      <Side title="Theirs" raw={theirs} />
      <View style={LAYOUT.pills}>
        <Pill label="Use theirs" onPress={() => answerDispute(dispute, 'theirs')} />
        <Pill label="Keep both" onPress={() => answerDispute(dispute, 'both')} />
        <Pill
          label={canCombine ? 'Combine them' : 'Keep mine'}
          onPress={() => answerDispute(dispute, 'ours')}
        />
      </View>
    </Card>
  );
}
