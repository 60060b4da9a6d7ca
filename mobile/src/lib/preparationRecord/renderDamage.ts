import type { DamageItem, Vehicle } from '@prepline/domain';
import {
  CAR_DIAGRAM_MARKERS,
  CAR_DIAGRAM_SHAPES,
  CAR_DIAGRAM_SIZE,
  SEVERITY_MARKER_COLOURS,
} from '@/constants/carDiagram';
import { getAreaLabel, getDamageTypeLabel, getSeverityLabel } from '@/i18n/damage';
import { recordStrings } from '@/i18n/records';
import { listConfirmedDamage } from '@/lib/damage/damageItems';
import { joinDetails } from '@/lib/text';
import { createMarkup, type Markup } from './createMarkup';
import { listUploadedPhotoIds } from './recordContents';

/** Maps a media id to its data URI. */
export type PhotoUris = Partial<Record<string, string>>;

const MARKER_RADIUS = 8;

function renderMarker({ area, severity }: DamageItem, index: number, items: DamageItem[]): Markup | null {
  if (area === null) return null;
  const point = CAR_DIAGRAM_MARKERS[area];
  // Further markers on one area step towards the middle of the car, so that none is hidden.
  const earlierCount = items.slice(0, index).filter((item) => item.area === area).length;
  const x = point.x + earlierCount * 2 * MARKER_RADIUS * (point.x < CAR_DIAGRAM_SIZE.width / 2 ? 1 : -1);
  return createMarkup`
    <circle cx="${x}" cy="${point.y}" r="${MARKER_RADIUS}" fill="${SEVERITY_MARKER_COLOURS[severity ?? 'minor']}"/>
    <text x="${x}" y="${point.y}" dy="0.35em">${index + 1}</text>`;
}

function renderDiagram(items: DamageItem[]): Markup {
  return createMarkup`
    <figure>
      <svg role="img" aria-label="${recordStrings.diagram}" viewBox="0 0 ${CAR_DIAGRAM_SIZE.width} ${CAR_DIAGRAM_SIZE.height}">
        ${CAR_DIAGRAM_SHAPES.map(({ material, path }) => createMarkup`<path class="${material}" d="${path}"/>`)}
        ${items.map(renderMarker)}
      </svg>
      <figcaption>${recordStrings.diagramCaption}</figcaption>
    </figure>`;
}

function renderItem(vehicle: Vehicle, item: DamageItem, itemNumber: number, photoUris: PhotoUris): Markup {
  const areaLabel = item.area && getAreaLabel(item.area);
  const details = joinDetails(
    item.damageType && getDamageTypeLabel(item.damageType),
    item.severity && getSeverityLabel(item.severity),
  );
  // A job that was sent back stays completed, so its rework must be completed too.
  const jobs = vehicle.jobs.filter((job) => job.damageItemId === item.id && job.cancelledAt === null);
  const isRepaired = jobs.length > 0 && jobs.every((job) => job.state === 'completed');
  return createMarkup`
    <div class="damage">
      <p>
        <span><b>${itemNumber}. ${areaLabel}</b> <span class="secondary">${details}</span></span>
        ${isRepaired ? createMarkup`<b class="repaired">${recordStrings.repaired}</b>` : createMarkup`<b>${recordStrings.notRepaired}</b>`}
      </p>
      ${item.mediaIds.map((id) => photoUris[id] && createMarkup`<img alt="${areaLabel}" src="${photoUris[id]}">`)}
    </div>`;
}

export function renderDamage(vehicle: Vehicle, photoUris: PhotoUris): Markup {
  const items = listConfirmedDamage(vehicle);
  if (items.length === 0) return createMarkup`<p class="secondary">${recordStrings.noDamage}</p>`;
  const missingCount = listUploadedPhotoIds(vehicle).filter((id) => !photoUris[id]).length;
  return createMarkup`
    ${renderDiagram(items)}
    ${items.map((item, index) => renderItem(vehicle, item, index + 1, photoUris))}
    ${missingCount > 0 && createMarkup`<p class="notice">${recordStrings.formatMissingPhotos(missingCount)}</p>`}`;
}
