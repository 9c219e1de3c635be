import { t } from 'i18next';
import { useSyncExternalStore, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Button, type ButtonVariant } from './Button';
import { layout } from './layout';
import { ProgressBar } from './ProgressBar';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface Question<Answer> {
  title: string;
  message?: string;
  body?: ReactNode;
  choices: { answer: Answer; label: string; variant: ButtonVariant }[];
  /** The label of the way out. */
  dismiss?: string;
}

interface Shown {
  question?: Omit<Question<never>, 'choices'> & {
    buttons: { label: string; variant: ButtonVariant; onPress: () => void }[];
    onDismiss: () => void;
  };
  progress?: { title: string; percent: number };
}

let shown: Shown = {};
const listeners = new Set<() => void>();

function show(change: Shown) {
  shown = { ...shown, ...change };
  for (const listener of listeners) listener();
}

function subscribe(listener: () => void) {
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    shown = {};
  };
}

/** The chosen answer, or null where the baker backed out. */
export function ask<const Answer>({ choices, ...words }: Question<Answer>) {
  shown.question?.onDismiss();
  return new Promise<Answer | null>((resolve) => {
    const settle = (answer: Answer | null) => () => {
      resolve(answer);
      // The answer may lead to another question, which then takes over the open sheet.
      setTimeout(() => shown.question === question && show({ question: undefined }));
    };
    const buttons = choices.map(({ answer, ...look }) => ({ ...look, onPress: settle(answer) }));
    const question = { ...words, buttons, onDismiss: settle(null) };
    show({ question });
  });
}

/** Holds the app still during long work. A question may be asked over it. */
export function showProgress(title: string, done: number) {
  const percent = Math.floor(done * 10) * 10;
  if (shown.progress?.title === title && shown.progress.percent === percent) return;
  show({ progress: { title, percent } });
}

export const hideProgress = () => show({ progress: undefined });

// Questions and progress share one sheet: iOS cannot open a modal while another is closing.
export function DialogHost() {
  const { question, progress } = useSyncExternalStore(subscribe, () => shown);

  if (question) {
    return (
      <Sheet title={question.title} onClose={question.onDismiss}>
        <ScrollView tabIndex={0} contentContainerStyle={layout.stack}>
          {question.message && <Text>{question.message}</Text>}
          {question.body}
        </ScrollView>
        {question.buttons.map((button) => (
          <Button key={button.label} {...button} />
        ))}
        <Button label={question.dismiss ?? t('action.cancel')} onPress={question.onDismiss} />
      </Sheet>
    );
  }
  if (!progress) return null;
  return (
    <Sheet title={progress.title} onClose={() => {}}>
      <ProgressBar label={progress.title} percent={progress.percent} />
    </Sheet>
  );
}
