import { createRef, type RefObject } from 'react';
import type { TextInput } from 'react-native';
import type { BillFieldName } from '../../domain/draft/evaluateDraft';

/** The form's inputs, so that a message or another field can focus one. */
export type FieldRefs = Record<BillFieldName, RefObject<TextInput | null>>;

export function createFieldRefs(): FieldRefs {
  return {
    merchant: createRef(),
    discount: createRef(),
    serviceCharge: createRef(),
    tax: createRef(),
    rounding: createRef(),
    printedTotal: createRef(),
  };
}
