import type { Config } from '../../server/src/core/config';
import { createProviders, type Providers } from '../../server/src/providers';
import type { Mailer } from '../../server/src/providers/mail/types';
import { FIXED_TRANSCRIPT, fixedTranscriber } from '../stand-ins/fixedTranscriber';
import { sampleVehicleRecords } from '../stand-ins/sampleVehicleRecords';

const consoleMailer: Mailer = {
  sendMail: async ({ to, subject, text }) => console.log(`Mail to ${to}: ${subject}\n${text}`),
};

/** Uses each real provider that is configured and a stand-in for the rest, and prints which. */
export function createDevProviders(config: Config): Providers {
  const providers = createProviders(config);
  console.log(`Vehicle look-up: ${providers.vehicleRecords ? 'DVSA' : 'stand-in (try AB12 CDE)'}`);
  console.log(`Mail: ${providers.mailer ? 'SMTP' : 'printed here'}`);
  console.log(`Speech: ${providers.transcriber ? 'PocketSphinx' : `stand-in (always "${FIXED_TRANSCRIPT}")`}`);
  return {
    ...providers,
    mailer: providers.mailer ?? consoleMailer,
    transcriber: providers.transcriber ?? fixedTranscriber,
    vehicleRecords: providers.vehicleRecords ?? sampleVehicleRecords,
  };
}
