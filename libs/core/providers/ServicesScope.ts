import { createContext } from 'react';
import type { Services } from '../ports/Services';

export const ServicesScope = createContext<Services | null>(null);
