/** Each hand-off has a draft of its own, so it never overwrites a question in progress. */
export function questionDraft(diagnosisId?: string): string {
  return diagnosisId ? `question/${diagnosisId}` : 'question';
}

export function answerDraft(questionId: string): string {
  return `answer/${questionId}`;
}

export function followUpDraft(questionId: string): string {
  return `followUp/${questionId}`;
}
