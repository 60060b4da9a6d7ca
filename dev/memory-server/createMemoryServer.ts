import { loginSchema, MAX_PUSH_OPERATIONS, registrationSchema, signUpSchema, type Member } from '@prepline/domain';
import { z } from 'zod';
import type { Identity, Session } from '@/types/api';
import { findSampleVehicle } from '../stand-ins/sampleVehicleRecords';
import { createMemoryWorkspace, type MemoryWorkspace } from './createMemoryWorkspace';

export interface MemoryRequest {
  /** The method and path, such as `GET /sync/pull`. */
  route: string;
  authorization?: string;
  query?: Record<string, string | undefined>;
  body?: unknown;
}

export interface MemoryResponse {
  status: number;
  body?: unknown;
}

interface MemoryServerOptions {
  createId: () => string;
  getNow?: () => string;
  pageSize?: number;
}

export type MemoryServer = ReturnType<typeof createMemoryServer>;

const refreshSchema = z.object({ refreshToken: z.string() });
const pushSchema = z.object({ operations: z.array(z.unknown()).max(MAX_PUSH_OPERATIONS) });

function createError(status: number, code: string): MemoryResponse {
  return { status, body: { code, message: code } };
}

/** The account, sync and look-up routes without PostgreSQL, as a function from request to response. */
export function createMemoryServer({
  createId,
  getNow = () => new Date().toISOString(),
  pageSize = 500,
}: MemoryServerOptions) {
  const workspaces = new Map<string, MemoryWorkspace>();
  const accounts = new Map<string, Identity & { password: string }>();
  const accessTokens = new Map<string, Identity>();
  const refreshTokens = new Map<string, Identity>();

  function findCaller(identity: Identity | undefined) {
    const workspace = identity && workspaces.get(identity.workspaceId);
    const member = workspace?.getState().settings.members.find(({ uid, active }) => uid === identity?.uid && active);
    return workspace && member && { workspace, member };
  }

  function authenticateCaller(authorization = '') {
    return findCaller(accessTokens.get(authorization.replace('Bearer ', '')));
  }

  function issueTokens({ uid, workspaceId }: Identity): MemoryResponse {
    const session: Session = { uid, workspaceId, accessToken: createId(), refreshToken: createId() };
    accessTokens.set(session.accessToken, session);
    refreshTokens.set(session.refreshToken, session);
    return { status: 200, body: session };
  }

  function handleAuthRequest({ route, body }: MemoryRequest): MemoryResponse | undefined {
    if (route === 'POST /auth/signup') {
      const input = { ...signUpSchema.parse(body), workspaceId: createId(), uid: createId(), now: getNow() };
      if (accounts.has(input.email)) return createError(409, 'email_in_use');
      workspaces.set(input.workspaceId, createMemoryWorkspace(input, pageSize));
      accounts.set(input.email, input);
      return issueTokens(input);
    }
    if (route === 'POST /auth/login') {
      const { email, password } = loginSchema.parse(body);
      const account = accounts.get(email);
      return account?.password === password ? issueTokens(account) : createError(401, 'invalid_credentials');
    }
    if (route === 'POST /auth/refresh') {
      const caller = findCaller(refreshTokens.get(refreshSchema.parse(body).refreshToken));
      return caller ? issueTokens(caller.member) : createError(401, 'invalid_refresh_token');
    }
    if (route !== 'POST /auth/logout') return undefined;
    refreshTokens.delete(refreshSchema.parse(body).refreshToken);
    return { status: 204 };
  }

  function handleMemberRequest({ route, authorization, query, body }: MemoryRequest): MemoryResponse {
    const caller = authenticateCaller(authorization);
    if (!caller) return createError(401, 'unauthenticated');
    const { workspace, member } = caller;
    if (route === 'POST /sync/push')
      return { status: 200, body: workspace.push(member.uid, pushSchema.parse(body).operations, getNow()) };
    if (route === 'GET /sync/pull') return { status: 200, body: workspace.pull(member, query?.since, getNow()) };
    if (route !== 'GET /lookup/vehicle') return createError(404, 'unknown_route');
    const lookup = findSampleVehicle(registrationSchema.parse(query?.reg));
    return lookup ? { status: 200, body: lookup } : createError(404, 'vehicle_not_found');
  }

  return {
    workspaces,
    accessTokens,
    refreshTokens,
    authenticateCaller,

    handleRequest(request: MemoryRequest): MemoryResponse {
      try {
        return handleAuthRequest(request) ?? handleMemberRequest(request);
      } catch (error) {
        if (error instanceof z.ZodError) return createError(422, 'invalid_request');
        throw error;
      }
    },

    addMember(
      workspaceId: string,
      fields: Pick<Member, 'displayName' | 'role' | 'siteIds' | 'processIds'> & { email: string },
      password: string,
    ): Member {
      const workspace = workspaces.get(workspaceId);
      if (!workspace) throw new Error(`workspaceId ${workspaceId} does not exist`);
      const member = { ...fields, uid: createId(), workspaceId, active: true, fieldUpdatedAt: {} };
      const state = workspace.getState();
      workspace.commitState({
        ...state,
        settings: { ...state.settings, members: [...state.settings.members, member] },
      });
      accounts.set(fields.email, { ...member, password });
      return member;
    },
  };
}
