import {useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useController, useForm} from 'react-hook-form';
import {View} from 'react-native';

import {useUpdateTasteProfileMutation} from '../../api';
import {Button} from '../../components/Button';
import {DiscardChangesSheet} from '../../components/DiscardChangesSheet';
import {FieldError} from '../../components/FieldError';
import {FormLayout} from '../../components/FormLayout';
import {Headline} from '../../components/Headline';
import {ListRow} from '../../components/ListRow';
import {TasteFields} from '../../components/TasteFields';
import {useToast} from '../../components/Toast';
import {useSubmit} from '../../hooks/useSubmit';
import {StylePicker} from './StylePicker';

function getFormValues({
  styles,
  likes,
  dislikes,
  budgetMinPence,
  budgetMaxPence,
}) {
  return {styles, taste: {likes, dislikes, budgetMinPence, budgetMaxPence}};
}

export function TasteForm({profile}) {
  const navigation = useNavigation();
  const showToast = useToast();
  const [updateTasteProfile] = useUpdateTasteProfileMutation();
  const [isSaved, setIsSaved] = useState(false);
  // A profile that changes meanwhile, by a retaken test or in Chat, updates the unedited fields.
  const form = useForm({
    values: getFormValues(profile),
    resetOptions: {keepDirtyValues: true},
  });
  const {field: stylesField} = useController({
    control: form.control,
    name: 'styles',
  });
  const {field: tasteField} = useController({
    control: form.control,
    name: 'taste',
  });

  async function saveTaste({styles, taste}) {
    await updateTasteProfile({tasteProfileInput: {styles, ...taste}}).unwrap();
    showToast({message: 'Your taste is saved.'});
    setIsSaved(true);
  }

  const {submit, isSubmitting, errorMessage} = useSubmit(form, saveTaste);

  // Leaves after the render in which DiscardChangesSheet stops blocking.
  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);

  return (
    <FormLayout
      actions={
        <>
          <FieldError message={errorMessage} />
          <Button
            label="Save your taste"
            isLoading={isSubmitting}
            onPress={submit}
          />
        </>
      }>
      <Headline
        variant="subheading"
        title="Your styles"
        subtitle="Choose up to three, favourite first."
      />
      <StylePicker
        styleNames={stylesField.value}
        onChange={stylesField.onChange}
      />
      <TasteFields taste={tasteField.value} onChange={tasteField.onChange} />
      <View>
        <ListRow
          icon="image-multiple-outline"
          title={
            profile.testCompletedAt
              ? 'Retake the taste test'
              : 'Take the taste test'
          }
          onPress={() => navigation.navigate('TasteTest')}
        />
        <ListRow
          icon="eye-off-outline"
          title="Hidden products"
          onPress={() => navigation.navigate('HiddenProducts')}
        />
      </View>
      <DiscardChangesSheet hasChanges={form.formState.isDirty && !isSaved} />
    </FormLayout>
  );
}
