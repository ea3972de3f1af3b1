import { Card, Heading } from '../../components/Card';
import { Stat, StatRow } from '../../components/Stat';

export function ListTotal({ label, value }: { label: string; value?: string }) {
  if (!value) return <Heading>{label}</Heading>;
  return (
    <Card>
      <StatRow>
        <Stat isLarge label={label} value={value} />
      </StatRow>
    </Card>
  );
}
