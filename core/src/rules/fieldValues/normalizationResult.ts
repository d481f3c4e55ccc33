import type { InputErrorCode } from '../../contract/inputErrors.ts';

export type NormalizationResult = { value: string } | { errorCode: InputErrorCode };
