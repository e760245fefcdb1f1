import { putRow } from '@/api';
import { useAppNavigation } from '@/features/shell';

import { questionById } from '../services/sources';

import type { Question } from '@duocmua/domain/experts';

/** Opens a list's row, which the next screen shows at once. */
export function useOpenQuestion(
  question: Question,
): (screen: 'Question' | 'Answer') => void {
  const navigation = useAppNavigation();
  return screen => {
    putRow(questionById, question);
    navigation.navigate(screen, { questionId: question.id });
  };
}
