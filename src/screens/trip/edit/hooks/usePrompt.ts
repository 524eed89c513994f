import { useSheet } from '@/hooks/useSheet';

export type Prompt<Question, Answer> = ReturnType<typeof usePrompt<Question, Answer>>;

/** The state of a sheet that asks a question. `requestAnswer` resolves to null if it is dismissed. */
export function usePrompt<Question, Answer>() {
  const sheet = useSheet<{ question: Question; resolve: (answer: Answer | null) => void }>();

  function submitAnswer(answer: Answer | null) {
    sheet.close();
    sheet.value?.resolve(answer);
  }

  return {
    question: sheet.value?.question,
    requestAnswer: (question: Question) =>
      new Promise<Answer | null>((resolve) => sheet.open({ question, resolve })),
    submitAnswer,
    controls: { isOpen: sheet.isOpen, onClose: () => submitAnswer(null) },
  };
}
