import {AttachmentList} from '../../components/AttachmentList';
import {Button} from '../../components/Button';
import {FieldError} from '../../components/FieldError';
import {FormLayout} from '../../components/FormLayout';
import {Headline} from '../../components/Headline';
import {RegionGate} from '../../components/RegionGate';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {TASK_TYPES} from '../../utils/tasks';
import {BillSources} from './BillSources';
import {useBillUploads} from './useBillUploads';
import {useSharedFile} from './useSharedFile';

/** `route.params.type` is the task's type, which a shared file does not have yet. */
export function AddBillScreen({route}) {
  const type = route.params?.type;
  return (
    <Screen
      header={<ScreenHeader title={TASK_TYPES[type]?.title ?? 'New task'} />}
      offlineMessage="You’re offline. Reconnect to add a bill.">
      <RegionGate>
        <BillUpload type={type} />
      </RegionGate>
    </Screen>
  );
}

function BillUpload({type}) {
  const {
    uploads,
    setUploads,
    queue,
    submitUploads,
    isSubmitting,
    errorMessage,
  } = useBillUploads(type);
  const pendingTransfers = queue.transfers.filter(({isRefused}) => !isRefused);
  const isBusy = isSubmitting || pendingTransfers.some(({error}) => !error);
  const files = (
    <AttachmentList uploads={uploads} queue={queue} onChange={setUploads} />
  );

  useSharedFile(file => queue.addFiles([file]));

  if (uploads.length + pendingTransfers.length === 0) {
    return (
      <BillSources
        type={type}
        refusal={queue.transfers.length > 0 && files}
        onAddFiles={queue.addFiles}
      />
    );
  }
  return (
    <FormLayout
      actions={
        <>
          <FieldError message={errorMessage} />
          <Button
            label={isBusy ? 'Sending' : 'Read my bill'}
            isLoading={isBusy}
            isDisabled={!isBusy && pendingTransfers.length > 0}
            onPress={() => submitUploads(uploads)}
          />
        </>
      }>
      <Headline
        title={isBusy ? 'Sending your bill' : 'Your bill'}
        subtitle="Nothing goes to your provider until you approve."
      />
      {files}
    </FormLayout>
  );
}
