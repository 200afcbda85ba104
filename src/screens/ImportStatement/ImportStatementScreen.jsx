import {Button} from '../../components/Button';
import {FieldError} from '../../components/FieldError';
import {FormLayout} from '../../components/FormLayout';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {useIsOffline} from '../../hooks/useIsOffline';
import {usePickFile} from '../../hooks/usePickFile';
import {ImportForm} from './ImportForm';
import {ImportGuide} from './ImportGuide';
import {StatementProblem} from './StatementProblem';
import {useStatementPreview} from './useStatementPreview';

function FileStep({statement}) {
  const {source, error, isReading} = statement;
  const isOffline = useIsOffline();
  const {pickFile, errorMessage} = usePickFile(['csv'], statement.readFile);
  return (
    <FormLayout
      actions={
        <>
          <FieldError message={errorMessage} />
          <Button
            label={isReading ? 'Reading your statement' : 'Choose a CSV file'}
            isLoading={isReading}
            isDisabled={isOffline}
            onPress={pickFile}
          />
        </>
      }>
      {error && !isReading ? (
        <StatementProblem
          error={error}
          fileName={source.file.name}
          onChooseSpendingSign={statement.chooseSpendingSign}
        />
      ) : (
        <ImportGuide />
      )}
    </FormLayout>
  );
}

export function ImportStatementScreen() {
  const statement = useStatementPreview();
  const Step = statement.preview ? ImportForm : FileStep;
  return (
    <Screen
      header={<ScreenHeader title="Import a statement" />}
      offlineMessage="You’re offline. Importing needs a connection.">
      <Step statement={statement} />
    </Screen>
  );
}
