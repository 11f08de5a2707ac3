import type { Report } from '@/services/database';
import { useRootNavigation } from '@/services/navigation';

/** Returns a function that opens a report at the step that its status has reached. */
export function useOpenReport() {
  const navigation = useRootNavigation();
  return ({ id, status }: Pick<Report, 'id' | 'status'>) => {
    const isUnsigned = status === 'draft' || status === 'ready';
    navigation.navigate(isUnsigned ? 'ReportEditor' : 'Issue', { reportId: id });
  };
}
