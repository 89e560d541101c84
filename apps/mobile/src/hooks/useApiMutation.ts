import type { RouteName } from '@nightdome/contracts';
import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { callApi, type ApiInput, type ApiOutput } from '../services/api-client.ts';

export interface ApiMutationOptions {
  /** Routes whose cached replies the mutation outdates. Visible ones refetch before it resolves. */
  invalidates?: RouteName[];
}

export function useApiMutation<Name extends RouteName>(
  name: Name,
  { invalidates = [] }: ApiMutationOptions = {},
): UseMutationResult<ApiOutput<Name>, Error, ApiInput<Name>> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationKey: [name],
    mutationFn: (input: ApiInput<Name>) => callApi(name, input),
    onSuccess: () =>
      Promise.all(
        invalidates.map((routeName) => queryClient.invalidateQueries({ queryKey: [routeName] })),
      ),
  });
}
