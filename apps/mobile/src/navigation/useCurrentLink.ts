import { useGlobalSearchParams, usePathname, useSegments } from 'expo-router';

/** The open route's path and query, in the form that the router takes. */
export const useCurrentLink = (): string => {
  const path = usePathname();
  const segments: string[] = useSegments();
  const query = new URLSearchParams();
  for (const [name, value] of Object.entries(useGlobalSearchParams())) {
    if (typeof value === 'string' && !segments.includes(`[${name}]`)) query.set(name, value);
  }
  const search = query.toString();
  return search ? `${path}?${search}` : path;
};
