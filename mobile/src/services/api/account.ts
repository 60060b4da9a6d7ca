import type { ApiSchemas } from '@/types/api';
import type { HttpClient } from './createHttpClient';

export function changePassword(http: HttpClient, data: ApiSchemas['ChangePasswordRequest']): Promise<void> {
  return http.request({ method: 'post', url: '/account/password', data });
}

export function deleteAccount(http: HttpClient, data: ApiSchemas['PasswordConfirmation']): Promise<void> {
  return http.request({ method: 'post', url: '/account/delete', data });
}

export function deleteWorkspace(http: HttpClient, data: ApiSchemas['PasswordConfirmation']): Promise<void> {
  return http.request({ method: 'post', url: '/workspace/delete', data });
}
