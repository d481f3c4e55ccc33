export { buildClosure } from '@ambocard/dev/stubApi/relationHandlers.ts';
export * from '@ambocard/dev/stubApi/sampleCodes.ts';
export * from '@ambocard/dev/stubApi/sampleProfile.ts';
export * from '@ambocard/dev/stubApi/sampleRelations.ts';
