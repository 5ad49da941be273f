import {
  type QueryClient,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { PortfolioItem } from '../../generated';
import { useServices } from '../useServices';

export const MIN_PORTFOLIO_SIZE = 3;
export const MAX_PORTFOLIO_SIZE = 12;

const PORTFOLIO_QUERY_KEY = ['portfolio'];

/** The artist's own images, cover first. */
export function usePortfolio(): UseQueryResult<PortfolioItem[]> {
  const { api } = useServices();
  return useQuery({
    queryKey: PORTFOLIO_QUERY_KEY,
    queryFn: async ({ signal }) => (await api.getPortfolio({ signal })).data.items,
    meta: { isPersisted: true },
  });
}

export function refetchPortfolio(queryClient: QueryClient): void {
  void queryClient.invalidateQueries({ queryKey: PORTFOLIO_QUERY_KEY });
}

function updatePortfolio(
  queryClient: QueryClient,
  update: (images: PortfolioItem[]) => PortfolioItem[],
): void {
  queryClient.setQueryData<PortfolioItem[]>(
    PORTFOLIO_QUERY_KEY,
    images => images && update(images),
  );
}

export function storeUploadedImage(queryClient: QueryClient, image: PortfolioItem): void {
  updatePortfolio(queryClient, images =>
    images.some(({ id }) => id === image.id) ? images : [...images, image],
  );
  // Replaces a fetch in flight, whose answer may lack the image.
  refetchPortfolio(queryClient);
}

/** The mutation's variable is the image's id. */
export function useRemovePortfolioImage(): UseMutationResult<unknown, Error, string> {
  const { api, queryClient } = useServices();
  return useMutation({
    mutationFn: (imageId: string) => api.removePortfolioImage({ path: { image_id: imageId } }),
    onSuccess: (_response, imageId) =>
      updatePortfolio(queryClient, images => images.filter(({ id }) => id !== imageId)),
    onSettled: () => refetchPortfolio(queryClient),
  });
}

/** The mutation's variable is the reordered list, which is displayed before the server answers. */
export function useReorderPortfolio(): UseMutationResult<unknown, Error, PortfolioItem[]> {
  const { api, queryClient } = useServices();
  return useMutation({
    mutationFn: (images: PortfolioItem[]) =>
      api.reorderPortfolio({ body: { imageIds: images.map(({ id }) => id) } }),
    onMutate(images) {
      void queryClient.cancelQueries({ queryKey: PORTFOLIO_QUERY_KEY });
      const previousImages = queryClient.getQueryData<PortfolioItem[]>(PORTFOLIO_QUERY_KEY);
      updatePortfolio(queryClient, () => images);
      return previousImages;
    },
    onError: (_error, _images, previousImages) =>
      queryClient.setQueryData(PORTFOLIO_QUERY_KEY, previousImages),
    onSettled: () => refetchPortfolio(queryClient),
  });
}
