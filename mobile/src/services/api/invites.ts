import type { ApiSchemas } from '@/types/api';
import type { HttpClient } from './createHttpClient';

export function listInvites(http: HttpClient): Promise<ApiSchemas['InviteList']> {
  return http.request({ url: '/invites' });
}

export function createInvite(http: HttpClient, data: ApiSchemas['InviteRequest']): Promise<void> {
  return http.request({ method: 'post', url: '/invites', data });
}

export function resendInvite(http: HttpClient, inviteId: string): Promise<void> {
  return http.request({ method: 'post', url: `/invites/${inviteId}/resend` });
}

export function revokeInvite(http: HttpClient, inviteId: string): Promise<void> {
  return http.request({ method: 'delete', url: `/invites/${inviteId}` });
}
