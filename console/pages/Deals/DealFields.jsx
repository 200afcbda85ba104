import {useWatch} from 'react-hook-form';

import {UNLIMITED_DATA_GB} from '../../../src/utils/deals';
import {amountRules, nameRules} from '../../../src/utils/validation';
import {maxLengths} from '../../api';
import {DateField} from '../../components/DateField';
import {CheckboxField, SelectField, TextField} from '../../components/Fields';
import {FormRow} from '../../components/Form';
import {MAX_TERM_MONTHS, optionalAmountRules} from '../../utils/validation';
import {LABELS_BY_SECTOR} from './dealValues';

const MAX_SPEED_MBPS = 10_000;

const urlRules = {
  validate: text =>
    /^(https:\/\/\S+)?$/.test(text.trim()) || 'Start the link with https://.',
};

function IntegerField({max, ...props}) {
  const rules = {
    validate: text =>
      (/^[1-9]\d*$/.test(text.trim()) && Number(text) <= max) ||
      `Enter a whole number from 1 to ${max.toLocaleString('en-GB')}.`,
  };
  return <TextField inputMode="numeric" rules={rules} {...props} />;
}

function SectorFields() {
  const [sector, hasUnlimitedData] = useWatch({
    name: ['sector', 'hasUnlimitedData'],
  });
  return (
    <>
      <FormRow>
        <SelectField
          name="sector"
          label="Sector"
          labelsByValue={LABELS_BY_SECTOR}
        />
        {sector === 'broadband' && (
          <IntegerField
            name="speedMbps"
            label="Speed (Mbps)"
            max={MAX_SPEED_MBPS}
          />
        )}
        {sector === 'mobile' && !hasUnlimitedData && (
          <IntegerField
            name="dataGb"
            label="Data (GB)"
            max={UNLIMITED_DATA_GB - 1}
          />
        )}
      </FormRow>
      {sector === 'mobile' && (
        <CheckboxField name="hasUnlimitedData" label="Unlimited data" />
      )}
    </>
  );
}

function PriceFields() {
  return (
    <FormRow>
      <TextField
        name="monthlyPrice"
        label="Monthly price (£)"
        inputMode="decimal"
        rules={amountRules}
      />
      <TextField
        name="setupCost"
        label="Set-up cost (£)"
        inputMode="decimal"
        rules={optionalAmountRules}
      />
      <TextField
        name="annualRise"
        label="April rise (£)"
        inputMode="decimal"
        rules={optionalAmountRules}
      />
    </FormRow>
  );
}

export function DealFields() {
  return (
    <>
      <FormRow>
        <TextField
          name="providerName"
          label="Provider"
          rules={nameRules}
          maxLength={maxLengths.DealInput.providerName}
        />
        <TextField
          name="planName"
          label="Plan"
          rules={nameRules}
          maxLength={maxLengths.DealInput.planName}
        />
      </FormRow>
      <SectorFields />
      <PriceFields />
      <FormRow>
        <IntegerField
          name="termMonths"
          label="Minimum term (months)"
          hint="1 for a rolling contract"
          max={MAX_TERM_MONTHS}
        />
        <DateField
          name="expiryDate"
          label="Last day on sale"
          rules={{required: 'Choose a date.'}}
        />
      </FormRow>
      <TextField
        name="url"
        type="url"
        label="Link (optional)"
        rules={urlRules}
        maxLength={maxLengths.DealInput.url}
      />
    </>
  );
}
