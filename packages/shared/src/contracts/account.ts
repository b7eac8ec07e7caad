import { z } from 'zod';
import { idSchema, pageOf } from '../http/common';
import { endpoint } from '../http/endpoint';

export const accountEndpoints = {
  deleteMe: endpoint({
    method: 'DELETE',
    path: '/me',
    summary: 'Delete my account and erase what I wrote and uploaded',
    access: 'signed_in',
  }),
  listDeletedPartners: endpoint({
    method: 'GET',
    path: '/me/deleted-partners',
    summary: 'List the partners who last deleted their accounts, so that a device drops its copies',
    reply: pageOf(z.object({ partnerId: idSchema, partnershipId: idSchema })),
  }),
};
