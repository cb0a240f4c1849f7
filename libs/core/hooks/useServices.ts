import { useContext } from 'react';
import type { Services } from '../ports/Services';
import { ServicesScope } from '../providers/ServicesScope';

export function useServices(): Services {
  const services = useContext(ServicesScope);
  if (!services) {
    throw new Error('useServices needs a ServicesScope above it');
  }
  return services;
}
