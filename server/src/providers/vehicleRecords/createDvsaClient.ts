import { getCalendarDate } from '@prepline/domain';
import { z } from 'zod';
import type { Config } from '../../core/config';
import { parseDvsaVehicle } from './parseDvsaVehicle';
import type { VehicleRecords } from './types';

const REQUEST_TIMEOUT_MS = 6000;
const TOKEN_EXPIRY_MARGIN_MS = 60_000;
const TOKEN_EXPIRED_CODE = 'MOTH-FB-02';
const WRONG_URL_CODE = 'MOTH-NF-02';

const tokenSchema = z.object({ access_token: z.string(), expires_in: z.coerce.number() });

/** A client of the DVSA MOT History API, or null when its settings are absent. */
export function createDvsaClient(config: Config): VehicleRecords | null {
  const { DVSA_CLIENT_ID, DVSA_CLIENT_SECRET, DVSA_API_KEY, DVSA_TOKEN_URL, DVSA_BASE_URL } = config;
  if (!DVSA_CLIENT_ID || !DVSA_CLIENT_SECRET || !DVSA_API_KEY || !DVSA_TOKEN_URL) return null;
  let token: { value: string; expiresAtMs: number } | undefined;
  let tokenRequest: Promise<string> | undefined;

  const requestToken = async (): Promise<string> => {
    const response = await fetch(DVSA_TOKEN_URL, {
      method: 'POST',
      body: new URLSearchParams({
        grant_type: 'client_credentials',
        client_id: DVSA_CLIENT_ID,
        client_secret: DVSA_CLIENT_SECRET,
        scope: 'https://tapi.dvsa.gov.uk/.default',
      }),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    if (!response.ok) throw new Error(`DVSA_TOKEN_URL returned status ${response.status}`);
    const body = tokenSchema.parse(await response.json());
    token = { value: body.access_token, expiresAtMs: Date.now() + body.expires_in * 1000 - TOKEN_EXPIRY_MARGIN_MS };
    return token.value;
  };

  const getToken = async (): Promise<string> => {
    if (token && token.expiresAtMs > Date.now()) return token.value;
    tokenRequest ??= requestToken().finally(() => (tokenRequest = undefined));
    return tokenRequest;
  };

  const requestVehicle = async (registration: string) => {
    const response = await fetch(
      `${DVSA_BASE_URL.replace(/\/$/, '')}/v1/trade/vehicles/registration/${encodeURIComponent(registration)}`,
      {
        headers: { Authorization: `Bearer ${await getToken()}`, 'X-API-Key': DVSA_API_KEY, Accept: 'application/json' },
        signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
      },
    );
    return { status: response.status, text: await response.text() };
  };

  return {
    async findVehicle(registration) {
      let { status, text } = await requestVehicle(registration);
      if (status === 401 || (status === 403 && text.includes(TOKEN_EXPIRED_CODE))) {
        token = undefined;
        ({ status, text } = await requestVehicle(registration));
      }
      if (status === 400 || (status === 404 && !text.includes(WRONG_URL_CODE))) return null;
      if (status !== 200) throw new Error(`DVSA_BASE_URL returned status ${status}`);
      return parseDvsaVehicle(JSON.parse(text), getCalendarDate(new Date().toISOString(), 'Europe/London'));
    },
  };
}
