import { useRuntime } from '../../runtime/useRuntime.ts';
import { useServices } from '../servicesContext.ts';

/** Returns a function that opens the system's share sheet, or the error dialog when that fails. */
export function useShareText(): (text: string) => Promise<void> {
    const { sharing } = useServices();
    const { showError } = useRuntime();

    return (text) => sharing.shareText(text).catch(showError);
}
