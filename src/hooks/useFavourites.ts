import { useMutation } from "@tanstack/react-query";

import type { AppServices } from "@/src/services/createAppServices";

import { useServices } from "./useServices";
import { useStoredQuery, type StoredQuery } from "./useStoredQuery";

export function useFavouriteLessonIds(): string[] | undefined {
  return useStoredQuery(getFavouritesQuery(useServices()));
}

/** Re-renders only when this lesson's star changes. */
export function useIsFavourite(lessonId: string): boolean {
  const select = (lessonIds: string[]) => lessonIds.includes(lessonId);
  return useStoredQuery({ ...getFavouritesQuery(useServices()), select }) ?? false;
}

export function useToggleFavourite(): (lessonId: string) => void {
  return useMutation({ mutationFn: useServices().favouriteRepository.toggleFavourite }).mutate;
}

export function getFavouritesQuery({
  book,
  favouriteRepository,
}: AppServices): StoredQuery<string[]> {
  return {
    queryKey: ["favouriteLessonIds"],
    tableNames: ["favourites"],
    async queryFn() {
      const favourites = await favouriteRepository.listFavourites();
      return favourites.map(({ lessonId }) => lessonId).filter(book.findLesson);
    },
  };
}
