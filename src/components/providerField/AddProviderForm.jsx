import {useController, useForm} from 'react-hook-form';

import {maxLengths, useSuggestProviderMutation} from '../../api';
import {useSubmit} from '../../hooks/useSubmit';
import {getSectorIcon, getSectorLabel, sectors} from '../../utils/sectors';
import {nameRules} from '../../utils/validation';
import {Checkbox} from '../Checkbox';
import {ChoiceField} from '../ChoiceField';
import {FieldError} from '../FieldError';
import {FormField} from '../FormField';
import {SubmitButton} from '../SubmitButton';

const SECTOR_OPTIONS = sectors.map(sector => ({
  value: sector,
  label: getSectorLabel(sector),
  icon: getSectorIcon(sector),
}));

function UkConfirmationField({control}) {
  const {field, fieldState} = useController({
    control,
    name: 'isUk',
    rules: {required: 'We can only take on UK companies.'},
  });
  return (
    <>
      <Checkbox
        label="This is a UK company"
        isChecked={field.value}
        onChange={field.onChange}
      />
      <FieldError message={fieldState.error?.message} />
    </>
  );
}

export function AddProviderForm({initialName, onAdded}) {
  const [suggestProvider] = useSuggestProviderMutation();
  const form = useForm({
    defaultValues: {name: initialName, sector: null, isUk: false},
  });
  const submission = useSubmit(form, async providerSuggestionInput =>
    onAdded(await suggestProvider({providerSuggestionInput}).unwrap()),
  );
  return (
    <>
      <FormField
        control={form.control}
        name="name"
        label="Company name"
        autoCapitalize="words"
        autoCorrect={false}
        maxLength={maxLengths.ProviderSuggestionInput.name}
        rules={nameRules}
      />
      <ChoiceField
        control={form.control}
        name="sector"
        label="What kind of company?"
        options={SECTOR_OPTIONS}
        rules={{required: 'Choose the closest kind.'}}
      />
      <UkConfirmationField control={form.control} />
      <SubmitButton label="Add company" submission={submission} />
    </>
  );
}
