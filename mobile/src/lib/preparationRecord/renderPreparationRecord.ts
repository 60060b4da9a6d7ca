import { recordStrings } from '@/i18n/records';
import { vehicleFieldStrings as labels } from '@/i18n/vehicles';
import { getSiteName } from '@/lib/settingNames';
import { joinDetails } from '@/lib/text';
import { formatDate, formatTimestampDate } from '@/lib/time';
import { formatRecordText, formatRegistration, formatVehicleName } from '@/lib/vehicles/vehicleText';
import { createMarkup, type Markup } from './createMarkup';
import { renderDamage, type PhotoUris } from './renderDamage';
import { renderCompletedWork, renderOutstandingWork, type WorkSource } from './renderWork';
import { RECORD_STYLES } from './styles';

/** Omits internal details such as the key tag and due date, because a customer may receive the record. */
function renderDetails({ vehicle, workspace: { timeZone } }: WorkSource): Markup {
  const details = [
    [labels.colour, formatRecordText(vehicle.colour)],
    [labels.fuelType, formatRecordText(vehicle.fuelType)],
    [labels.mileage, vehicle.mileage === null ? null : labels.formatMileage(vehicle.mileage)],
    [labels.vin, vehicle.vin],
    [labels.stockNo, vehicle.stockNo],
    [labels.testExpiry, vehicle.testExpiry && formatDate(vehicle.testExpiry)],
    [labels.checkedInAt, formatTimestampDate(vehicle.checkedInAt, timeZone)],
    [labels.completedAt, vehicle.completedAt && formatTimestampDate(vehicle.completedAt, timeZone)],
  ];
  return createMarkup`<dl>${details.map(([label, value]) => value && createMarkup`<div><dt>${label}</dt><dd>${value}</dd></div>`)}</dl>`;
}

/** A self-contained HTML document for A4. */
export function renderPreparationRecord(source: WorkSource & { photoUris: PhotoUris; today: string }): string {
  const { vehicle, workspace, settings, photoUris, today } = source;
  const registration = formatRegistration(vehicle.registration);
  return createMarkup`<!doctype html>
    <html lang="en-GB">
      <head>
        <meta charset="utf-8">
        <meta name="viewport" content="width=device-width, initial-scale=1">
        <title>${joinDetails(recordStrings.title, registration)}</title>
        <style>${RECORD_STYLES}</style>
      </head>
      <body>
        <header>
          <div>
            <p class="secondary">${joinDetails(workspace.name, getSiteName(settings, vehicle.siteId))}</p>
            <h1>${recordStrings.title}</h1>
          </div>
          <p class="plate">${registration}</p>
        </header>
        <h2>${formatVehicleName(vehicle) || recordStrings.vehicle}</h2>
        ${renderDetails(source)}
        <h2>${recordStrings.workDone}</h2>
        ${renderCompletedWork(source)}
        ${renderOutstandingWork(source)}
        <h2>${recordStrings.damage}</h2>
        ${renderDamage(vehicle, photoUris)}
        <footer>${recordStrings.formatCreated(formatDate(today))}</footer>
      </body>
    </html>`.html;
}
