import { listAvailableProcesses, type Settings } from '@prepline/domain';

export function listProcessOptions(settings: Settings) {
  return listAvailableProcesses(settings).map(({ id, name, colour }) => ({ value: id, label: name, colour }));
}
