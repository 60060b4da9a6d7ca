import { millisecondsInDay } from 'date-fns/constants';
import { severitySchema, type Settings, type SignUpInput, type Workspace } from '../model';
import { deriveId } from './derivedIds';
import { addMs } from './timestamps';
import { TRIAL_DAYS } from './trial';

const PROCESSES = [
  { name: 'Workshop', colour: '#0284c7', requiresApproval: false },
  { name: 'MOT', colour: '#7c3aed', requiresApproval: false },
  { name: 'Bodyshop', colour: '#ea580c', requiresApproval: true },
  { name: 'Smart repair', colour: '#db2777', requiresApproval: true },
  { name: 'Valet', colour: '#0d9488', requiresApproval: false },
];

const JOB_TEMPLATES = [
  {
    process: 'Workshop',
    title: 'Service and inspection',
    amountPence: 14900,
    labourMinutes: 90,
    asksTestResult: false,
  },
  { process: 'MOT', title: 'MOT test', amountPence: 5485, labourMinutes: 45, asksTestResult: true },
  { process: 'Valet', title: 'Full valet', amountPence: 6000, labourMinutes: 90, asksTestResult: false },
];

/** Each severity is [pounds, labour minutes] for one panel. */
const REPAIR_TYPES = [
  { name: 'scratch', process: 'Smart repair', minor: [45, 30], moderate: [85, 60], major: [140, 90] },
  { name: 'dent removal', process: 'Smart repair', minor: [65, 30], moderate: [95, 45], major: [150, 90] },
  { name: 'repaint', process: 'Bodyshop', minor: [120, 60], moderate: [150, 75], major: [180, 90] },
  { name: 'panel repair', process: 'Bodyshop', minor: [160, 90], moderate: [240, 150], major: [380, 240] },
  { name: 'alloy refurb', process: 'Smart repair', minor: [55, 45], moderate: [75, 60], major: [110, 120] },
  { name: 'glass repair', process: 'Smart repair', minor: [40, 30], moderate: [70, 45], major: [320, 120] },
  { name: 'interior repair', process: 'Smart repair', minor: [45, 30], moderate: [80, 60], major: [150, 120] },
  { name: 'tyre', process: 'Workshop', minor: [25, 20], moderate: [95, 30], major: [130, 30] },
  { name: 'part replacement', process: 'Workshop', minor: [40, 20], moderate: [120, 45], major: [280, 90] },
  { name: 'deep clean', process: 'Valet', minor: [20, 20], moderate: [40, 45], major: [75, 90] },
] as const;

export type DefaultRepairType = (typeof REPAIR_TYPES)[number]['name'];

const PREP_PLANS = [
  { name: 'Used retail', processes: ['Workshop', 'MOT', 'Valet'] },
  { name: 'New car', processes: ['Workshop', 'Valet'] },
  { name: 'Trade', processes: ['Valet'] },
];

export interface NewWorkspaceInput extends Omit<SignUpInput, 'password'> {
  workspaceId: string;
  uid: string;
  now: string;
}

export function createWorkspace({ workspaceId, workspaceName, now }: NewWorkspaceInput): Workspace {
  return {
    id: workspaceId,
    name: workspaceName,
    createdAt: now,
    trialEndsAt: addMs(now, TRIAL_DAYS * millisecondsInDay),
    status: 'trial',
    timeZone: 'Europe/London',
    targetDays: 5,
    autoArchiveDays: 90,
    defaultPrepPlanId: null,
    isSetupDismissed: false,
    fieldUpdatedAt: {},
  };
}

export function createDefaultSettings({ workspaceId, uid, email, displayName, siteName }: NewWorkspaceInput): Settings {
  const createRecord = (key: string) => ({ id: deriveId(workspaceId, key), workspaceId, fieldUpdatedAt: {} });
  const getProcessId = (name: string) => deriveId(workspaceId, `processes/${name}`);

  return {
    sites: [{ ...createRecord('sites/first'), name: siteName, lat: null, lng: null }],
    members: [
      {
        uid,
        workspaceId,
        email,
        displayName,
        role: 'admin',
        siteIds: [],
        processIds: [],
        active: true,
        fieldUpdatedAt: {},
      },
    ],
    processes: PROCESSES.map((process, order) => ({
      ...createRecord(`processes/${process.name}`),
      ...process,
      order,
      waitsForEarlierProcesses: false,
      archived: false,
    })),
    jobTemplates: JOB_TEMPLATES.map(({ process, ...template }) => ({
      ...createRecord(`job-templates/${template.title}`),
      ...template,
      processId: getProcessId(process),
    })),
    repairTypes: REPAIR_TYPES.map(({ name }) => ({ ...createRecord(`repair-types/${name}`), name })),
    routingRules: REPAIR_TYPES.map(({ name, process }) => ({
      ...createRecord(`routing-rules/${name}`),
      repairType: name,
      processId: getProcessId(process),
    })),
    priceEntries: REPAIR_TYPES.flatMap((repairType) =>
      severitySchema.options.map((severity) => {
        const [pounds, labourMinutes] = repairType[severity];
        return {
          ...createRecord(`price-entries/${repairType.name}/${severity}`),
          repairType: repairType.name,
          severity,
          panelCount: 1,
          amountPence: pounds * 100,
          labourMinutes,
          isExample: true,
        };
      }),
    ),
    prepPlans: PREP_PLANS.map(({ name, processes }) => ({
      ...createRecord(`prep-plans/${name}`),
      name,
      processIds: processes.map(getProcessId),
    })),
  };
}
