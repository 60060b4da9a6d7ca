import type { Config } from '../core/config';
import { createSmtpMailer } from './mail/createSmtpMailer';
import type { Mailer } from './mail/types';
import { createDiskStorage } from './mediaStorage/createDiskStorage';
import type { MediaStorage } from './mediaStorage/types';
import { createPocketSphinxTranscriber } from './transcriber/createPocketSphinxTranscriber';
import type { Transcriber } from './transcriber/types';
import { createDvsaClient } from './vehicleRecords/createDvsaClient';
import type { VehicleRecords } from './vehicleRecords/types';

/** The services outside PostgreSQL. Each entry point supplies its own. */
export interface Providers {
  /** Null when unconfigured, in which case the app offers manual entry. */
  vehicleRecords: VehicleRecords | null;
  /** Null when unconfigured, in which case invites and password resets are refused. */
  mailer: Mailer | null;
  mediaStorage: MediaStorage;
  /** Null when the speech programs are not installed, in which case analysis fails and the app offers manual entry. */
  transcriber: Transcriber | null;
}

export function createProviders(config: Config): Providers {
  return {
    vehicleRecords: createDvsaClient(config),
    mailer: createSmtpMailer(config),
    mediaStorage: createDiskStorage(config.MEDIA_DIRECTORY),
    transcriber: createPocketSphinxTranscriber(config),
  };
}
