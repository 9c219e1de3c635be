import { useMutation, useQueryClient, type QueryKey } from '@tanstack/react-query';
import type { Repository } from '@/services/repository';
import { useRepository } from '../useRepository';

interface Touched {
  /** Read again before the write is reported, because the next screen starts a form from them. */
  awaits?: QueryKey[];
  invalidates?: QueryKey[];
}

/** A repository write as a mutation that invalidates the queries it touches. */
export function useWrite<Input, Result>(
  write: (repository: Repository, input: Input) => Promise<Result>,
  touched: (input: NoInfer<Input>, result: NoInfer<Result>) => Touched,
) {
  const repository = useRepository();
  const client = useQueryClient();
  const invalidate = (queryKey: QueryKey) => client.invalidateQueries({ queryKey });
  return useMutation({
    mutationFn: (input: Input) => write(repository, input),
    onSuccess(result, input) {
      const { awaits = [], invalidates = [] } = touched(input, result);
      const reads = awaits.map(invalidate);
      invalidates.forEach(invalidate);
      return Promise.all(reads);
    },
  });
}
