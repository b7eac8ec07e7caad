export { ApiError, hasStatus, isOffline, isRefusal, messageOf } from './ApiError';
export { api } from './client';
export { useConnection } from './connection';
export { showErrorOnForm } from './fieldErrors';
export { imageUrl } from '@/platform/serverAddress';
export { useOnReconnect } from './useOnReconnect';
export { usePrivateImage } from './usePrivateImage';
