export const DEMO_PASSWORD = 'prepline-demo';

export const DEMO_ACCOUNTS = {
  admin: { email: 'owner@northmotors.example', displayName: 'Olivia Hart', role: 'admin', processNames: [] },
  manager: { email: 'manager@northmotors.example', displayName: 'Marcus Reid', role: 'manager', processNames: [] },
  valeter: {
    email: 'valeter@northmotors.example',
    displayName: 'Vicky Shaw',
    role: 'process_user',
    processNames: ['Valet'],
  },
  bodyTechnician: {
    email: 'bodyshop@northmotors.example',
    displayName: 'Ben Okafor',
    role: 'process_user',
    processNames: ['Bodyshop', 'Smart repair'],
  },
  technician: {
    email: 'workshop@northmotors.example',
    displayName: 'Tomasz Nowak',
    role: 'process_user',
    processNames: ['Workshop'],
  },
  tester: {
    email: 'tester@northmotors.example',
    displayName: 'Priya Nair',
    role: 'process_user',
    processNames: ['MOT', 'Workshop'],
  },
  smartRepairer: {
    email: 'smart@northmotors.example',
    displayName: 'Callum Price',
    role: 'process_user',
    processNames: ['Smart repair', 'Valet'],
  },
} as const;
