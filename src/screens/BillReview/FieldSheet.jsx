import {BottomSheet} from '../../components/BottomSheet';
import {EditFieldSheet} from '../../components/EditFieldSheet';
import {ProviderField} from '../../components/ProviderField';

/** Corrects one of useReviewedFields' fields. */
export function FieldSheet({field, taskType, isOpen, onSave, onClose}) {
  const sheetProps = {title: field.question, isOpen, onClose};

  function selectProvider(provider) {
    onSave(provider);
    onClose();
  }

  if (field.name === 'provider') {
    return (
      <BottomSheet {...sheetProps}>
        <ProviderField
          taskType={taskType}
          initialSearch={field.text}
          onChange={selectProvider}
        />
      </BottomSheet>
    );
  }
  return (
    <EditFieldSheet
      {...sheetProps}
      {...field.inputProps}
      label={field.label}
      value={field.formatInput(field.value)}
      submitLabel="Save"
      onSave={async text => onSave(field.parseInput(text))}
    />
  );
}
