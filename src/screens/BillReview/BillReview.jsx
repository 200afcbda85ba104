import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {AdviceList} from '../../components/AdviceList';
import {AttachmentRow} from '../../components/AttachmentRow';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {ContractReminder} from '../../components/ContractReminder';
import {DealsBanner} from '../../components/DealsBanner';
import {DiscardChangesSheet} from '../../components/DiscardChangesSheet';
import {Divider} from '../../components/Divider';
import {FormLayout} from '../../components/FormLayout';
import {Headline} from '../../components/Headline';
import {Text} from '../../components/Text';
import {useIsOffline} from '../../hooks/useIsOffline';
import {useProviderAdvice} from '../../hooks/useProviderAdvice';
import {spacing} from '../../theme';
import {FieldRow} from './FieldRow';
import {FieldSheet} from './FieldSheet';
import {TaskTypePicker} from './TaskTypePicker';
import {useReviewedFields} from './useReviewedFields';

/** Without a task `type`, it also asks for one. `allowance` is what was saved on Compare. */
export function BillReview({bill, type, allowance}) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isOffline = useIsOffline();
  const [taskType, setTaskType] = useState(type ?? 'bill');
  const [editedFieldName, setEditedFieldName] = useState(null);
  const {values, fields, hasCorrections, correctField} =
    useReviewedFields(bill);
  const {provider, costPence, planName, contractEndDate} = values;
  const contract = {provider, contractEndDate};
  const {isAvailable, advice} = useProviderAdvice({...contract, taskType});

  function saveField(name, value) {
    correctField(name, value);
    if (name === 'planName' || name === 'provider') {
      navigation.setParams({allowance: undefined});
    }
  }

  function continueToTask() {
    const missingField = fields.find(field => field.isRequired && !field.value);
    // A dispute has its own form, which asks only for what it needs.
    if (missingField && taskType !== 'dispute') {
      setEditedFieldName(missingField.name);
      return;
    }
    const {providerName, uploads} = bill;
    navigation.navigate('TaskForm', {
      type: taskType,
      prefill: {...values, ...allowance, providerName, uploads},
      isReviewed: true,
    });
  }

  const actions = (
    <>
      <Button
        label="Continue"
        isDisabled={isOffline || !isAvailable}
        onPress={continueToTask}
      />
      <Text variant="caption" color="textMuted" align="center">
        You’ll see the email and our fee before you approve.
      </Text>
    </>
  );

  return (
    <FormLayout actions={actions}>
      <Headline
        title="Here’s what we read"
        subtitle="Tap anything that isn’t right."
      />
      <Card>
        {bill.uploads.map(upload => (
          <AttachmentRow key={upload.id} upload={upload} />
        ))}
        {bill.uploads.length > 0 && <Divider />}
        <View style={styles.fields}>
          {fields.map(field => (
            <View key={field.name}>
              <FieldRow
                field={field}
                onPress={() => setEditedFieldName(field.name)}
              />
              <FieldSheet
                field={field}
                taskType={taskType}
                isOpen={editedFieldName === field.name}
                onSave={value => saveField(field.name, value)}
                onClose={() => setEditedFieldName(null)}
              />
            </View>
          ))}
        </View>
      </Card>
      {!type && (
        <TaskTypePicker selectedType={taskType} onChange={setTaskType} />
      )}
      {isAvailable && taskType === 'bill' && (
        <DealsBanner
          {...contract}
          {...allowance}
          billId={bill.id}
          monthlyCostPence={costPence}
          planName={planName}
        />
      )}
      <AdviceList advice={advice} />
      {isAvailable && <ContractReminder {...contract} />}
      <DiscardChangesSheet hasChanges={hasCorrections && isFocused} />
    </FormLayout>
  );
}

const styles = StyleSheet.create({
  fields: {marginVertical: -spacing.sm},
});
