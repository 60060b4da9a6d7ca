import { use } from 'react';
import { useStore } from 'zustand';
import { MemberServicesContext, ServicesContext } from '@/stores/servicesContext';

export function useServices() {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider');
  return services;
}

export function useAdapters() {
  return useServices().adapters;
}

export function useSession() {
  return useStore(useServices().sessionStore);
}

export function useMemberServices() {
  const memberServices = use(MemberServicesContext);
  if (!memberServices) throw new Error('useMemberServices requires a signed-in member');
  return memberServices;
}
