import {
  useMutation,
  type UseMutationOptions,
  type UseMutationResult,
} from "@tanstack/react-query";
import { useState } from "react";

import type { ProgressListener } from "@/features/climbPackage/slices";

export type ProgressMutation<Result, Variables> = UseMutationResult<Result, Error, Variables> & {
  progressFraction: number;
};

/** A mutation whose `operation` reports its progress. */
export function useProgressMutation<Result, Variables>(
  operation: (variables: Variables, onProgress: ProgressListener) => Promise<Result>,
  options?: Pick<UseMutationOptions<Result, Error, Variables>, "meta" | "onSuccess">,
): ProgressMutation<Result, Variables> {
  const [progressFraction, setProgressFraction] = useState(0);
  const mutation = useMutation({
    ...options,
    onMutate: () => setProgressFraction(0),
    mutationFn: (variables: Variables) => operation(variables, setProgressFraction),
  });
  return { ...mutation, progressFraction };
}
