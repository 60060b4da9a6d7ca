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
