import type { LoginName, PreviewPhone } from '../support/previewPhone.ts';

/** A name presses the button that has it. */
export type Step = string | RegExp | ((phone: PreviewPhone) => Promise<unknown>);

export interface Scene {
    /** The output file's name, without its extension. */
    name: string;
    /** The default is Maja, who has the seeded account. Null starts signed out. */
    loginName?: LoginName | null;
    steps: Step[];
    /** The capture waits until this text is visible. */
    expectedText: string | RegExp;
    /** Captures the spinner, which the capture otherwise waits out. */
    isLoading?: boolean;
}
