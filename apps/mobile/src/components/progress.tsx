import { formatPercent } from '@mill/core';
import { create } from 'zustand';
import { layout } from '../design/layout';
import { View } from '../native/elements';
import { Bar } from './Bar';
import { Dialog } from './Dialog';
import { Text } from './Text';

export const useProgress = create<{ title: string; percent: number } | null>(() => null);

/** Holds the screen with a progress bar while long work has the books to itself. */
export async function withProgress<Result>(
  title: string,
  work: (report: (fraction: number) => void) => Promise<Result>,
) {
  const report = (fraction: number) => {
    const percent = Math.floor(fraction * 100);
    if (percent !== useProgress.getState()?.percent) useProgress.setState({ title, percent }, true);
  };
  report(0);
  return work(report).finally(() => useProgress.setState(null, true));
}

export function ProgressBar({ label, percent }: { label: string; percent: number }) {
  return (
    <View accessible role="progressbar" aria-label={label} aria-valuenow={percent} style={layout.stack}>
      <Bar part={percent} whole={100} tone="primary" />
      <Text tone="muted">{formatPercent(percent * 100)}</Text>
    </View>
  );
}

const stayOpen = () => undefined;

export function ProgressDialog() {
  const progress = useProgress();
  if (!progress) return null;
  const { title, percent } = progress;
  return (
    <Dialog label={title} onClose={stayOpen}>
      <Text variant="section">{title}</Text>
      <ProgressBar label={title} percent={percent} />
    </Dialog>
  );
}
