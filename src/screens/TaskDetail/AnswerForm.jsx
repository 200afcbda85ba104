import {useState} from 'react';
import {useController, useForm} from 'react-hook-form';

import {maxLengths} from '../../api';
import {taskErrorMessages} from '../../api/errorMessages/tasks';
import {AttachmentField} from '../../components/AttachmentField';
import {DiscardChangesSheet} from '../../components/DiscardChangesSheet';
import {FormField} from '../../components/FormField';
import {DecisionButtons} from './DecisionButtons';

const answerRules = {
  validate: (text, {uploads}) =>
    text.trim() !== '' ||
    uploads.length > 0 ||
    taskErrorMessages.answer_required,
};

export function AnswerForm({decision, submission}) {
  const [isUploading, setIsUploading] = useState(false);
  const {control, formState, handleSubmit} = useForm({
    defaultValues: {answer: '', uploads: []},
  });
  const {field} = useController({
    control,
    name: 'uploads',
    rules: {deps: 'answer'},
  });

  const submitAnswer = handleSubmit(({answer, uploads}) =>
    submission.submitDecision({
      isAccepted: true,
      answer,
      uploadIds: uploads.map(upload => upload.id),
    }),
  );

  return (
    <>
      <FormField
        control={control}
        name="answer"
        label="Your answer"
        hint="Never include a password, PIN or full card number."
        multiline
        maxLength={maxLengths.DecisionInput.answer}
        rules={answerRules}
      />
      <AttachmentField
        label="Photos or documents (optional)"
        uploads={field.value}
        onChange={field.onChange}
        onBusyChange={setIsUploading}
      />
      <DecisionButtons
        decision={decision}
        submission={submission}
        isAcceptDisabled={isUploading}
        onAccept={() => submitAnswer()}
      />
      <DiscardChangesSheet hasChanges={formState.isDirty} />
    </>
  );
}
