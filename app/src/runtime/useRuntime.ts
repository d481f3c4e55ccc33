import { useServices } from '../services/servicesContext.ts';
import { getRuntime, type Runtime } from './runtime.ts';

export function useRuntime(): Runtime {
    return getRuntime(useServices());
}
