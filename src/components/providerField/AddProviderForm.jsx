import {useController, useForm} from 'react-hook-form';

import {maxLengths, useSuggestProviderMutation} from '../../api';
import {useSubmit} from '../../hooks/useSubmit';
import {getSectorIcon, getSectorLabel, sectors} from '../../utils/sectors';
import {nameRules} from '../../utils/validation';
import {Button} from '../Button';
import {Checkbox} from '../Checkbox';
import {Chip} from '../Chip';
import {ChipGroup} from '../ChipGroup';
import {FieldError} from '../FieldError';
import {FormField} from '../FormField';
import {Text} from '../Text';

const SECTOR_LABEL = 'What kind of company?';

function SectorField({control}) {
  const {field, fieldState} = useController({
    control,
    name: 'sector',
    rules: {required: 'Choose the closest kind.'},
  });
  return (
    <>
      <Text variant="label">{SECTOR_LABEL}</Text>
      <ChipGroup role="radiogroup" aria-label={SECTOR_LABEL}>
        {sectors.map(sector => (
          <Chip
            key={sector}
            role="radio"
            icon={getSectorIcon(sector)}
            label={getSectorLabel(sector)}
            isSelected={sector === field.value}
            onPress={() => field.onChange(sector)}
          />
        ))}
      </ChipGroup>
      <FieldError message={fieldState.error?.message} />
    </>
  );
}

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
  const {submit, isSubmitting, errorMessage} = useSubmit(
    form,
    async providerSuggestionInput =>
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
      <SectorField control={form.control} />
      <UkConfirmationField control={form.control} />
      <FieldError message={errorMessage} />
      <Button label="Add company" isLoading={isSubmitting} onPress={submit} />
    </>
  );
}
