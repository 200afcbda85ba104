import {maxLengths} from '../../api';
import {FormField} from '../../components/FormField';
import {Headline} from '../../components/Headline';
import {emailRules, nameRules} from '../../utils/validation';

export function NameStep({form, needsEmail, onSubmit}) {
  return (
    <>
      <Headline
        title="First, what’s your name?"
        subtitle="It goes on your parcels, and on any email you ask us to send."
      />
      <FormField
        control={form.control}
        name="name"
        kind="name"
        label="Full name"
        maxLength={maxLengths.AccountInput.name}
        rules={nameRules}
        enterKeyHint="next"
        onSubmitEditing={needsEmail ? () => form.setFocus('email') : onSubmit}
      />
      {needsEmail && (
        <FormField
          control={form.control}
          name="email"
          kind="email"
          label="Email address"
          hint="Shops send your receipts here. We’ll email a link to confirm it."
          rules={emailRules}
          enterKeyHint="next"
          onSubmitEditing={onSubmit}
        />
      )}
    </>
  );
}
