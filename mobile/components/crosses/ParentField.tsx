import type { Parent, ParentRef } from '@dahlia/domain/breeding/parents';
import type { Variety } from '@dahlia/domain/library/variety';
import { useState } from 'react';
import type { View } from 'react-native';
import { bindField, type FieldProps } from '@/components/forms/field';
import { FieldFrame } from '@/components/forms/FieldFrame';
import { PickerButton } from '@/components/forms/PickerButton';
import { Row } from '@/components/layout/Row';
import { Stack } from '@/components/layout/Stack';
import { useFocusHandle } from '@/hooks/useFocusHandle';
import { size } from '@/theme/tokens';
import { ParentPicker } from './ParentPicker';
import { ParentPicture } from './ParentPicture';

interface Props extends FieldProps<ParentRef | null, ParentRef> {
  /** What the value stands for. */
  parent: Parent | undefined;
  placeholder: string;
  onVariety: (variety: Variety) => void;
}

function ParentField({
  label,
  parent,
  placeholder,
  error,
  onChange,
  onVariety,
  ref,
}: Props) {
  const [isPicking, setPicking] = useState(false);
  const button = useFocusHandle<View>(ref);
  return (
    <FieldFrame label={label} error={error}>
      <Row>
        <ParentPicture parent={parent} size={size.field} />
        <Stack grow>
          <PickerButton
            ref={button}
            label={label}
            text={parent?.name}
            placeholder={placeholder}
            invalid={!!error}
            onPress={() => setPicking(true)}
          />
        </Stack>
      </Row>
      {isPicking && (
        <ParentPicker
          title={label}
          onClose={() => setPicking(false)}
          onPick={({ kind, id, variety }) => {
            setPicking(false);
            if (variety) onVariety(variety);
            onChange({ kind, id });
          }}
        />
      )}
    </FieldFrame>
  );
}

export const BoundParentField = bindField(ParentField);
