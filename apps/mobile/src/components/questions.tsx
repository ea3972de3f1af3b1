import { t } from 'i18next';
import type { ComponentProps } from 'react';
import { create } from 'zustand';
import { describeError } from '../i18n/describe';
import { Button, type ButtonProps } from './Button';
import { Card } from './Card';
import { Dialog } from './Dialog';
import { ListRow } from './ListRow';
import { Text } from './Text';

// Our own dialog everywhere: Alert.alert does nothing in a browser.

type Answer<Value> = Omit<ButtonProps, 'onPress'> & { value: Value };

interface Question<Value> {
  title: string;
  body?: string;
  /** Answers that need more than a button's few words, such as customers. */
  rows?: (Omit<ComponentProps<typeof ListRow>, 'onPress'> & { value: Value })[];
  answers: Answer<Value>[];
  closeLabel?: string;
}

export const useQuestion = create<(Question<unknown> & { settle(value: unknown): void }) | null>(() => null);

export const dismissQuestion = () => useQuestion.getState()?.settle(undefined);

/** Resolves to the chosen answer's value, or to undefined if the user backs out. */
export function ask<Value>(question: Question<Value>): Promise<Value | undefined> {
  dismissQuestion();
  return new Promise((resolve) => {
    const settle = (value: unknown) => {
      useQuestion.setState(null, true);
      resolve(value as Value);
    };
    useQuestion.setState({ ...question, settle }, true);
  });
}

export async function confirm({
  title,
  body,
  closeLabel,
  ...yes
}: Omit<Question<true>, 'answers'> & Omit<Answer<true>, 'value'>) {
  return (await ask({ title, body, closeLabel, answers: [{ ...yes, value: true }] })) === true;
}

export const tell = (title: string, body: string) => ask({ title, body, answers: [], closeLabel: t('common.close') });

/** For work that has no form to show its failure in. */
export async function attempt(work: () => Promise<unknown>): Promise<void> {
  await work().catch((error: unknown) => tell(t('errors.notDone'), describeError(error)));
}

export function QuestionDialog() {
  const question = useQuestion();
  if (!question) return null;
  const { title, body, rows, answers, closeLabel = t('common.goBack'), settle } = question;
  return (
    <Dialog label={title} onClose={dismissQuestion}>
      <Text role="heading" variant="section" fit>
        {title}
      </Text>
      {!!body && <Text>{body}</Text>}
      {rows && (
        <Card>
          {rows.map(({ value, ...row }, index) => (
            <ListRow key={index} {...row} onPress={() => settle(value)} />
          ))}
        </Card>
      )}
      {answers.map(({ value, ...button }) => (
        <Button key={button.label} {...button} onPress={() => settle(value)} />
      ))}
      <Button kind="plain" icon="close" label={closeLabel} onPress={dismissQuestion} />
    </Dialog>
  );
}
