import { useLocalWrite } from '@/components/useLocalWrite';
import type { LocalStore } from '@/lib/database/localStore';
import type { Outcome } from '@/lib/supabase/outcome';

/** Something that needs the network: whether it is under way, and how its last try failed. */
export function useServerStep<Input = void>(
  step: (input: Input, store: LocalStore) => Promise<Outcome<unknown>>,
) {
  const { mutate, reset, data, isPending } = useLocalWrite((store, input: Input) => step(input, store));
  const failure = data && !data.ok ? data : null;
  return {
    isPending,
    failure,
    run(input: Input) {
      if (!isPending) mutate(input);
    },
    clearFailure() {
      if (failure) reset();
    },
  };
}
