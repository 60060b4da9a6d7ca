import { compareStrings, type Job, type Vehicle } from '@prepline/domain';
import { listConfirmedDamage } from '@/lib/damage/damageItems';

export function listCompletedJobs(vehicle: Vehicle): Job[] {
  return vehicle.jobs
    .filter((job) => job.state === 'completed')
    .sort((first, second) => compareStrings(first.completedAt ?? '', second.completedAt ?? ''));
}

function listDamageMediaIds(vehicle: Vehicle): string[] {
  return [...new Set(listConfirmedDamage(vehicle).flatMap((item) => item.mediaIds))];
}

export function listUploadedPhotoIds(vehicle: Vehicle): string[] {
  return listDamageMediaIds(vehicle).filter((id) =>
    vehicle.media.some((media) => media.id === id && media.kind === 'photo'),
  );
}

/** A media record exists only once its file has reached the server. */
export function hasPendingUploads(vehicle: Vehicle): boolean {
  return listDamageMediaIds(vehicle).some((id) => !vehicle.media.some((media) => media.id === id));
}
