import { field } from '@wholesale/rules';

export const idParam = field.record({ id: field.id('The id in the address') });
