import { useServices } from "./useServices";
import { useStoredQuery } from "./useStoredQuery";

/** The book's words whose latest attempt was wrong, the most recent first. */
export function useIncorrectWordIds(): string[] | undefined {
  const { book, attemptRepository } = useServices();
  return useStoredQuery({
    queryKey: ["incorrectWordIds"],
    tableNames: ["testAttempts"],
    queryFn: () => attemptRepository.findIncorrectWords(book.getWords().map(({ id }) => id)),
  });
}
