import type { ApiSchemas, Session } from '@/types/api';
import type { HttpClient } from './createHttpClient';

export function signUp(http: HttpClient, data: ApiSchemas['SignUpRequest']): Promise<Session> {
  return http.request({ method: 'post', url: '/auth/signup', data });
}

export function logIn(http: HttpClient, data: ApiSchemas['LoginRequest']): Promise<Session> {
  return http.request({ method: 'post', url: '/auth/login', data });
}

export function refreshSession(http: HttpClient, refreshToken: string): Promise<Session> {
  return http.request({ method: 'post', url: '/auth/refresh', data: { refreshToken } });
}

export function logOut(http: HttpClient, refreshToken: string): Promise<void> {
  return http.request({ method: 'post', url: '/auth/logout', data: { refreshToken } });
}

export function acceptInvite(http: HttpClient, data: ApiSchemas['AcceptInviteRequest']): Promise<Session> {
  return http.request({ method: 'post', url: '/auth/accept-invite', data });
}

export function requestResetCode(http: HttpClient, data: ApiSchemas['ResetCodeRequest']): Promise<void> {
  return http.request({ method: 'post', url: '/auth/forgot-password', data });
}

export function resetPassword(http: HttpClient, data: ApiSchemas['ResetPasswordRequest']): Promise<Session> {
  return http.request({ method: 'post', url: '/auth/reset-password', data });
}
