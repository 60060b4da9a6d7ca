import type { JobTemplate, Settings } from '@prepline/domain';

export function listStandardJobs({ jobTemplates }: Settings, processId: string): JobTemplate[] {
  return jobTemplates
    .filter((template) => template.processId === processId)
    .sort((first, second) => first.title.localeCompare(second.title));
}
