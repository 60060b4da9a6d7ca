import { createContext } from 'react';
import type { Services } from '@/services/createServices';
import type { MemberServices } from '@/services/openMemberServices';

export const ServicesContext = createContext<Services | null>(null);
export const MemberServicesContext = createContext<MemberServices | null>(null);
