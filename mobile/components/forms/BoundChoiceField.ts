// Apart from ChoiceField, which the app starts with, unlike react-hook-form.
import { ChoiceField, type ChoiceValue } from './ChoiceField';
import { bindField } from './field';

export const BoundChoiceField = bindField(ChoiceField<ChoiceValue>);
