const POLL_MS = 500;

/** Asks again each time an answer has come, until `work` ends. A failed poll changes nothing: `work` says what is wrong. */
export function pollWhile<Result, Progress>(
  work: Promise<Result>,
  ask: () => Promise<Progress>,
  onAnswer: (progress: Progress) => void,
): Promise<Result> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const poll = async (): Promise<void> => {
    const progress = await ask().catch(() => undefined);
    if (!timer) return;
    if (progress) onAnswer(progress);
    timer = setTimeout(poll, POLL_MS);
  };
  timer = setTimeout(poll, POLL_MS);
  return work.finally(() => {
    clearTimeout(timer);
    timer = undefined;
  });
}
