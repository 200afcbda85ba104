import {AddressFields} from '../../components/AddressFields';
import {Headline} from '../../components/Headline';

export function AddressStep({form, onSubmit}) {
  return (
    <>
      <Headline
        title="Where should things go?"
        subtitle="We fill this in at checkout, and only share it with shops you choose."
      />
      <AddressFields form={form} onSubmit={onSubmit} />
    </>
  );
}
