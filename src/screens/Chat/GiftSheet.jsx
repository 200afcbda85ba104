import {useForm} from 'react-hook-form';

import {maxLengths} from '../../api';
import {BottomSheet} from '../../components/BottomSheet';
import {Button} from '../../components/Button';
import {FormField} from '../../components/FormField';

/** `onSave` takes `{isGift, recipientNotes}`. */
export function GiftSheet({
  isOpen,
  isGift,
  recipientNotes,
  submitLabel,
  onSave,
  onClose,
}) {
  const form = useForm({values: {notes: recipientNotes}});
  const submit = form.handleSubmit(({notes}) =>
    onSave({isGift: true, recipientNotes: notes.trim()}),
  );
  return (
    <BottomSheet isOpen={isOpen} onClose={onClose} title="Who’s it for?">
      <FormField
        multiline
        control={form.control}
        name="notes"
        label="A little about them"
        placeholder="My sister. Loves cooking and anything green, hates pink."
        hint="We’ll go by their taste instead of yours."
        maxLength={maxLengths.MessageInput.recipientNotes}
      />
      <Button label={submitLabel} onPress={submit} />
      {isGift && (
        <Button
          variant="link"
          label="It’s not a gift"
          onPress={() => onSave({isGift: false, recipientNotes: ''})}
        />
      )}
    </BottomSheet>
  );
}
