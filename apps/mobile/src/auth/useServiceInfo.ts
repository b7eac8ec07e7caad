import { useQuery } from '@tanstack/react-query';
import { api } from '@/api';

/** What this server offers and who runs it. It needs no sign-in. */
export const useServiceInfo = () =>
  useQuery({ queryKey: ['service'], queryFn: ({ signal }) => api.serviceInfo({ signal }) });
