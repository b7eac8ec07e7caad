import { endpoint } from '../http/endpoint';

export const accountEndpoints = {
  deleteMe: endpoint({
    method: 'DELETE',
    path: '/me',
    summary: 'Delete my account and erase what I wrote and uploaded',
    access: 'signed_in',
  }),
};
