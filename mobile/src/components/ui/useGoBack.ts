import { type Href, useRouter } from 'expo-router';

/** After a deep link or a reload there is no page behind this one, so `fallback` takes its place. */
export function useGoBack(fallback: Href): () => void {
  const router = useRouter();
  return () => (router.canGoBack() ? router.back() : router.replace(fallback));
}
