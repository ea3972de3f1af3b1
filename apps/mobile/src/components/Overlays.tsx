import type { ReactNode } from 'react';
import { layout } from '../design/layout';
import { View } from '../native/elements';
import { NewVersionBar } from './NewVersionBar';
import { ProgressDialog, useProgress } from './progress';
import { QuestionDialog, useQuestion } from './questions';

/** Draws dialogs over the screens, which are out of reach while a dialog is up. */
export function Overlays({ children }: { children: ReactNode }) {
  const isAsking = useQuestion(Boolean);
  const isWorking = useProgress(Boolean);
  // `inert` keeps a browser's keyboard out too.
  const reach = { 'aria-hidden': isAsking || isWorking, inert: isAsking || isWorking };
  return (
    <>
      <View {...reach} collapsable={false} style={layout.fill}>
        <NewVersionBar />
        {children}
      </View>
      <QuestionDialog />
      <ProgressDialog />
    </>
  );
}
