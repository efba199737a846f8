import { useMutation } from "@tanstack/react-query";

import { useServices } from "./useServices";
import { useStoredQuery } from "./useStoredQuery";

export function useFavouriteLessonIds(): string[] | undefined {
  const { book, favouriteRepository } = useServices();
  return useStoredQuery({
    queryKey: ["favouriteLessonIds"],
    tableNames: ["favourites"],
    async queryFn() {
      const favourites = await favouriteRepository.listFavourites();
      return favourites.map(({ lessonId }) => lessonId).filter(book.findLesson);
    },
  });
}

export function useToggleFavourite(): (lessonId: string) => void {
  return useMutation({ mutationFn: useServices().favouriteRepository.toggleFavourite }).mutate;
}
