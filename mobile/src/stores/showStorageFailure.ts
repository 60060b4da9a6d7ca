import { describeErrorCode } from '@/i18n/errors';
import { showToast } from './showToast';

export function showStorageFailure(): void {
  showToast({ tone: 'danger', message: describeErrorCode('storage_failed') });
}
